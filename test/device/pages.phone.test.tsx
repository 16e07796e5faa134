import { act, render, screen } from '@testing-library/react-native';
import { expoPages } from '@/device/expo/pages';
import { HostedPage } from '@/screens/pages/HostedPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

async function openWelcome() {
  render(<HostedPage source={{ ...expoPages, siteUrl: 'https://pages.test' }} page="welcome" />);
  await act(async () => {});
  return screen.UNSAFE_getByType('WebView').props;
}

test.each([
  ['a good load', ['onLoad'], false],
  ['no connection on Android', ['onLoad', 'onError'], true],
  ['no connection on iOS', ['onError'], true],
  ['a missing page', ['onHttpError', 'onLoad'], true],
  ['a lost process on Android', ['onLoad', 'onRenderProcessGone'], true],
  ['a lost process on iOS', ['onLoad', 'onContentProcessDidTerminate'], true],
])('%s', async (_, events, isFailure) => {
  const webView = await openWelcome();
  for (const event of events) await act(async () => webView[event]({}));
  expect(screen.queryByText('Retry') !== null).toBe(isFailure);
  expect(screen.queryByText('Wholepack') !== null).toBe(isFailure);
});

test('the web view stays on its page, with no scripts, files or cookies', async () => {
  const webView = await openWelcome();
  const allowed = ['https://pages.test/welcome.html', 'https://pages.test/welcome'];
  const others = [
    'https://pages.test.other.test/welcome.html',
    'http://pages.test/welcome.html',
    'file:///welcome.html',
    'tel:1',
  ];
  expect(
    [...allowed, ...others].filter((url) => webView.onShouldStartLoadWithRequest({ url })),
  ).toEqual(allowed);
  expect(webView).toMatchObject({
    incognito: true,
    javaScriptEnabled: false,
    allowFileAccess: false,
    originWhitelist: ['*'],
  });
});
