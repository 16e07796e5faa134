import { createContext, use, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const USUAL_KEYBOARD = 300;
const HEADER_AND_FIELD = 136;

interface FormScroll {
  /** Scrolls by as much as the form next grows, so that a control below the growth stays under the finger. */
  holdStill(): void;
  scrollTo(view: View): void;
}

const FormScrollContext = createContext<FormScroll | null>(null);

export const useFormScroll = (): FormScroll | null => use(FormScrollContext);

/** Has the form open at this place. */
export function ScrollHere() {
  const scroll = useFormScroll();
  const spot = useRef<View>(null);
  return <View ref={spot} onLayout={() => spot.current && scroll?.scrollTo(spot.current)} />;
}

interface FormScrollerProps extends PropsWithChildren {
  /** Of the bar that rides on the keyboard. */
  footerHeight: number;
  /** What to keep in view under the focused field, as far as the screen has room. */
  answerRoom: number;
}

/** A form's fields. It keeps the focused one in view, and a drag hides the keyboard. */
export function FormScroller({ footerHeight, answerRoom, children }: FormScrollerProps) {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const spare = height - top - HEADER_AND_FIELD - footerHeight - USUAL_KEYBOARD;
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const place = useRef({ offset: 0, height: 0, isHeld: false });
  const [scroll] = useState<FormScroll>(() => ({
    holdStill() {
      place.current.isHeld = true;
    },
    scrollTo(view) {
      if (!content.current) return;
      view.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - HEADER_AND_FIELD), animated: false }),
      );
    },
  }));

  function handleHeight(height: number) {
    const { offset, height: before, isHeld } = place.current;
    if (isHeld) scroller.current?.scrollTo({ y: offset + height - before, animated: false });
    place.current = { offset, height, isHeld: false };
  }

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      testID="form"
      bottomOffset={footerHeight + Math.max(0, Math.min(answerRoom, spare))}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        place.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={content}
        className="gap-3 px-4 pb-6 pt-1"
        onLayout={({ nativeEvent }) => handleHeight(nativeEvent.layout.height)}
      >
        <FormScrollContext value={scroll}>{children}</FormScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
