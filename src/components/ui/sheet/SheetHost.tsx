import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/theme/tokens';
import { Pressable } from '../Pressable';
import { useMotionDuration } from '../useMotionDuration';
import { clearSheets, useShownSheet, type Sheet } from './sheetStore';

function SheetView({ sheet, duration }: { sheet: Sheet; duration: number }) {
  const { top, bottom } = useSafeAreaInsets();
  const panel = useRef<View>(null);
  const [rise] = useState(() => new Animated.Value(48));

  useEffect(() => {
    Animated.timing(rise, { toValue: 0, duration, useNativeDriver: true }).start();
  }, [rise, duration]);

  useEffect(() => {
    panel.current?.focus();
  }, []);

  return (
    <View
      className="absolute inset-0 items-center justify-end overflow-hidden"
      style={{ paddingTop: top + 44 }}
    >
      <Pressable
        role="button"
        aria-label="Close"
        disabled={!sheet.dismiss}
        onPress={sheet.dismiss}
        className="absolute inset-0 bg-scrim"
      />
      <Animated.View
        style={{
          flexShrink: 1,
          width: '100%',
          maxWidth: COLUMN_WIDTH,
          transform: [{ translateY: rise }],
        }}
      >
        <View
          ref={panel}
          role="dialog"
          aria-label={sheet.label}
          aria-modal
          tabIndex={-1}
          onAccessibilityEscape={sheet.dismiss}
          className="shrink rounded-t-sheet bg-card pt-2 outline-none"
          style={{ paddingBottom: bottom }}
        >
          {sheet.content}
        </View>
      </Animated.View>
    </View>
  );
}

interface SheetHostProps extends PropsWithChildren {
  onBackKey: (handler: () => void) => () => void;
}

/** Draws sheets in the tree. In a native modal, a picker opened as it closes can hang iOS. */
export function SheetHost({ onBackKey, children }: SheetHostProps) {
  const sheet = useShownSheet();
  const duration = useMotionDuration();
  const isOpen = sheet !== null;
  useEffect(() => (sheet ? onBackKey(() => sheet.dismiss?.()) : undefined), [sheet, onBackKey]);
  useEffect(() => clearSheets, []);
  return (
    <>
      <View aria-hidden={isOpen} inert={isOpen} className="flex-1">
        {children}
      </View>
      {sheet && <SheetView key={sheet.label} sheet={sheet} duration={duration} />}
    </>
  );
}
