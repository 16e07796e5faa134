import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/theme/tokens';
import { Pressable } from '../Pressable';
import { useMotionDuration } from '../useMotionDuration';
import { clearSheets, useShownSheet, type Sheet } from './sheetStore';

/** What a sheet needs of the device. */
interface SheetDevice {
  onBackKey(handler: () => void): () => void;
  moveFocusTo(view: View): void;
}

interface SheetViewProps {
  sheet: Sheet;
  /** False while it slides out. */
  isOpen: boolean;
  duration: number;
  device: SheetDevice;
  onGone: () => void;
}

/** How far a sheet slides until it has been measured. */
const USUAL_HEIGHT = 320;

function SheetView({ sheet, isOpen, duration, device, onGone }: SheetViewProps) {
  const { top, bottom } = useSafeAreaInsets();
  const panel = useRef<View>(null);
  const [{ shown, height, translateY }] = useState(() => {
    const values = { shown: new Animated.Value(0), height: new Animated.Value(USUAL_HEIGHT) };
    return {
      ...values,
      translateY: Animated.multiply(Animated.subtract(1, values.shown), values.height),
    };
  });

  const handleGone = useEffectEvent(onGone);
  useEffect(() => {
    Animated.timing(shown, {
      toValue: Number(isOpen),
      duration,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start(({ finished }) => finished && !isOpen && handleGone());
  }, [shown, isOpen, duration]);

  useEffect(() => {
    if (isOpen && panel.current) device.moveFocusTo(panel.current);
  }, [device, isOpen, sheet.label]);

  return (
    <View
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={sheet.dismiss}
      aria-hidden={!isOpen}
      inert={!isOpen}
      collapsable={false}
      className="absolute inset-0 items-center justify-end overflow-hidden"
      style={{ paddingTop: top + 44, pointerEvents: isOpen ? 'auto' : 'none' }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: shown }]}>
        <Pressable
          role="button"
          aria-label="Close"
          disabled={!sheet.dismiss}
          onPress={sheet.dismiss}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <Animated.View
        style={{
          flexShrink: 1,
          width: '100%',
          maxWidth: COLUMN_WIDTH,
          transform: [{ translateY }],
        }}
      >
        <View
          key={sheet.label}
          ref={panel}
          role="dialog"
          aria-label={sheet.label}
          collapsable={false}
          tabIndex={-1}
          onLayout={({ nativeEvent }) => height.setValue(nativeEvent.layout.height)}
          className="shrink rounded-t-sheet bg-card pt-2 outline-none"
          style={{ paddingBottom: bottom }}
        >
          {sheet.content}
        </View>
      </Animated.View>
    </View>
  );
}

/** Draws sheets in the tree. In a native modal, a picker opened as it closes can hang iOS. */
export function SheetHost({ device, children }: PropsWithChildren<{ device: SheetDevice }>) {
  const sheet = useShownSheet();
  const duration = useMotionDuration();
  const isOpen = sheet !== null;
  // A closed sheet stays until it has slid out.
  const [drawn, setDrawn] = useState(sheet);
  if (sheet && sheet !== drawn) setDrawn(sheet);

  useEffect(() => (sheet ? device.onBackKey(() => sheet.dismiss?.()) : undefined), [sheet, device]);
  useEffect(() => clearSheets, []);
  return (
    <>
      {/* Were it flattened away, hiding it would detach every screen and attach it again. */}
      <View collapsable={false} aria-hidden={isOpen} inert={isOpen} className="flex-1">
        {children}
      </View>
      {drawn && (
        <SheetView
          sheet={drawn}
          isOpen={isOpen}
          duration={duration}
          device={device}
          onGone={() => setDrawn(null)}
        />
      )}
    </>
  );
}
