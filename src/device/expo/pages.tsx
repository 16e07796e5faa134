import Constants from 'expo-constants';
import { WebView } from 'react-native-webview';
import type { PageSource, PageViewProps } from '../pages';

/** Many hosts redirect `welcome.html` to `welcome`. */
const pageAt = (url: string) => url.toLowerCase().replace(/(\.html|\/)?(#.*)?$/, '');

function WebPage({ url, title, onLoad, onFail }: PageViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      style={{ backgroundColor: 'transparent' }}
      // Keeps no cookies, and no cached page that would look loaded while offline.
      incognito
      thirdPartyCookiesEnabled={false}
      javaScriptEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      // An address outside this list would open in the system's browser without the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => pageAt(request.url) === pageAt(url)}
      onOpenWindow={() => undefined}
      onLoad={onLoad}
      onError={onFail}
      onHttpError={onFail}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}

/** Set only while the app runs from Expo's development server, which serves the pages too. */
const developmentHost = Constants.expoConfig?.hostUri;

export const expoPages: PageSource = {
  siteUrl:
    process.env.EXPO_PUBLIC_SITE_URL || (developmentHost ? `http://${developmentHost}/site` : null),
  View: WebPage,
};
