import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { pageAfterSwipe, panned, WHOLE, zoomed, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_ZOOM = 2.5;
/** Reanimated skips it where motion is reduced. */
const BRIEFLY = { duration: 200 };

interface Stage {
  frame: Size;
  photo: Size;
  page: number;
  pages: number;
  onTurn: (page: number) => void;
}

/** Pinch, double tap, pan and swipe, all worked out on the UI thread. */
export function useViewerGestures({ frame, photo, page, pages, onTurn }: Stage) {
  const zoom = useSharedValue(WHOLE);
  /** The page in view, with a fraction during a swipe. */
  const position = useSharedValue(page);
  const [shownScale, setShownScale] = useState(1);

  useEffect(() => {
    zoom.set(WHOLE);
    position.set(withTiming(page, BRIEFLY));
  }, [page, pages, frame, zoom, position]);

  useAnimatedReaction(
    () => Math.round(zoom.get().scale * 10) / 10,
    (scale, previous) => {
      if (scale !== previous) scheduleOnRN(setShownScale, scale);
    },
  );

  const zoomedAt = (scale: number, x: number, y: number): Zoom => {
    'worklet';
    return zoomed(
      zoom.get(),
      scale,
      { x: x - frame.width / 2, y: y - frame.height / 2 },
      photo,
      frame,
    );
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(zoomedAt(zoom.get().scale * scaleChange, focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      zoom.set(withTiming(zoomedAt(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y), BRIEFLY));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (zoom.get().scale > 1) {
        zoom.set(panned(zoom.get(), { x: changeX, y: changeY }, photo, frame));
      } else if (numberOfPointers === 1) position.set(position.get() - changeX / frame.width);
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const distance = (page - position.get()) * frame.width;
      if (distance === 0) return;
      const next = pageAfterSwipe(page, pages, distance, velocityX, frame.width);
      position.set(withTiming(next, BRIEFLY));
      scheduleOnRN(onTurn, next);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoom,
    position,
    shownScale,
    zoomTo: (scale: number) =>
      zoom.set(withTiming(zoomedAt(scale, frame.width / 2, frame.height / 2), BRIEFLY)),
  };
}
