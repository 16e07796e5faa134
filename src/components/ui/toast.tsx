import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTallestFooter } from './footerHeights';
import { Text } from './Text';
import { useMotionDuration } from './useMotionDuration';

/** Clears a floating button, where there is no footer. */
const LEAST_CLEARANCE = 84;
const GAP = 8;

/** Stands just above the footer, wherever the keyboard has put that. Touches pass through it. */
function Pill({ message }: { message?: string }) {
  const { bottom } = useSafeAreaInsets();
  const footer = useTallestFooter();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const marginBottom = Math.max(bottom, keyboard) + Math.max(LEAST_CLEARANCE, footer + GAP);
  return (
    <View
      role="status"
      className="mx-4 rounded-sheet bg-ink px-4 py-2"
      style={{ marginBottom, pointerEvents: 'none' }}
    >
      <Text size="label" weight="semibold" color="page">
        {message}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Pill message={text1} />,
};

export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const duration = useMotionDuration();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      visibilityTime={2000}
      swipeable={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
