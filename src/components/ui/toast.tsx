import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useMotionDuration } from './useMotionDuration';

/** Clears a floating button, where there is no footer. */
const LEAST_CLEARANCE = 84;
const GAP = 8;

/** Has toasts keep clear of a footer of this height, until the function that it returns is called. */
const ClearanceContext = createContext<((height: number) => () => void) | null>(null);

/** Footers grow with their text, and wrap, so each tells its height. */
export function useToastClearance(height: number): void {
  const keepClear = use(ClearanceContext);
  useEffect(() => keepClear?.(height), [keepClear, height]);
}

/** Stands just above the footer, wherever the keyboard has put that. Touches pass through it. */
function Pill({ message, footer }: { message?: string; footer: number }) {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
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

export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Draws toasts over its children. One outlives its screen, so it clears the footers of those below too. */
export function ToastHost({ children }: PropsWithChildren) {
  const duration = useMotionDuration();
  const [footers, setFooters] = useState<{ height: number }[]>([]);

  const [keepClear] = useState(() => (height: number) => {
    const footer = { height };
    setFooters((others) => [...others, footer]);
    return () => setFooters((all) => all.filter((other) => other !== footer));
  });

  const footer = Math.max(0, ...footers.map(({ height }) => height));
  const config: ToastConfig = {
    success: ({ text1, isVisible }) => isVisible && <Pill message={text1} footer={footer} />,
  };
  return (
    <ClearanceContext value={keepClear}>
      {children}
      <Toast
        config={config}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        visibilityTime={2000}
        swipeable={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </ClearanceContext>
  );
}
