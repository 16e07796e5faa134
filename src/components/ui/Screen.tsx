import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from './toast';

interface ScreenProps extends PropsWithChildren {
  /** Black, and as wide as the window. Otherwise a wide window shows a centred column. */
  isImmersive?: boolean;
}

/** The page. It keeps its children clear of the status bar, the home bar and any notch. */
export function Screen({ isImmersive, children }: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${isImmersive ? 'bg-viewer' : 'bg-page'}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View
        className={`w-full flex-1 self-center ${isImmersive ? '' : 'max-w-column'}`}
        style={{ paddingBottom: bottom }}
      >
        {children}
      </View>
    </View>
  );
}

export function ScreenBody({ children }: PropsWithChildren) {
  return (
    // Focusable, so that a keyboard can scroll a page that has no control on it.
    <ScrollView tabIndex={0} contentContainerClassName="grow gap-2.5 px-4 pb-6 pt-1">
      {children}
    </ScrollView>
  );
}

interface ScreenFooterProps extends PropsWithChildren {
  /** Stands under the actions, from edge to edge. */
  below?: ReactNode;
}

/** The bar for a screen's main actions. Its ground runs on under the home bar. */
export function ScreenFooter({ below, children }: ScreenFooterProps) {
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-divider bg-card"
      testID="footer"
      style={{ marginBottom: -bottom, paddingBottom: bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - bottom)}
    >
      {children && <View className="flex-row flex-wrap gap-2.5 px-4 py-2.5">{children}</View>}
      {below}
    </View>
  );
}
