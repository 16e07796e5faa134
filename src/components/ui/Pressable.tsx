/* eslint-disable no-restricted-imports -- This is the one wrapper that the rule leads to. */
import { useId } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from 'react-native';

/** A second touch this soon after the first, and this near it, is a double tap. */
const DOUBLE_TAP = { ms: 300, points: 24 };

// There is one hand, whichever control it lands on.
let touchStartedAt = 0;
let lastTap: { control: string; x: number; y: number; endedAt: number } | undefined;

/** When the finger did it, which may be long before a busy app hears of it. */
const instantOf = (event: GestureResponderEvent) => event.nativeEvent.timestamp ?? event.timeStamp;

function noteTouch(event: GestureResponderEvent) {
  touchStartedAt = instantOf(event);
}

/** A mouse, a keyboard and a screen reader press without a touch. */
const isTouch = (event: { changedTouches?: unknown; pointerType?: string } | undefined) =>
  !!event?.changedTouches || event?.pointerType === 'touch';

function admitPress(event: GestureResponderEvent, control: string, isRepeatable: boolean): boolean {
  if (!isTouch(event?.nativeEvent)) return true;
  const { pageX: x, pageY: y } = event.nativeEvent;
  if (
    lastTap &&
    touchStartedAt - lastTap.endedAt < DOUBLE_TAP.ms &&
    Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP.points &&
    !(isRepeatable && control === lastTap.control)
  ) {
    return false;
  }
  lastTap = { control, x, y, endedAt: instantOf(event) };
  touchStartedAt = Infinity;
  return true;
}

interface PressableProps extends Omit<NativePressableProps, 'onPress' | 'onTouchStart'> {
  onPress?: () => void;
  /** For a stepper's button or a key, where quick taps are meant. */
  isRepeatable?: boolean;
}

/** Every control is built on this, so a double tap's second touch never presses what the first brought up. */
export function Pressable({ onPress, isRepeatable = false, ...props }: PressableProps) {
  const control = useId();
  return (
    <NativePressable
      {...props}
      onTouchStart={noteTouch}
      onPress={onPress && ((event) => admitPress(event, control, isRepeatable) && onPress())}
    />
  );
}
