import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Photo } from '@/planning/records';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PhotoImage, type Locate } from './PhotoImage';
import { CAPITALISED, type PhotoNoun } from './photoNoun';
import { useViewerGestures } from './useViewerGestures';
import { MAX_ZOOM, WHOLE, type Size, type Zoom } from './zoom';

const PAGE_GAP = 16;

interface PageProps extends PropsWithChildren {
  index: number;
  isCurrent: boolean;
  width: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

function Page({ index, isCurrent, width, position, zoom, children }: PageProps) {
  const placement = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : WHOLE;
    const offset = (index - position.get()) * (width + PAGE_GAP);
    return { transform: [{ translateX: offset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, placement]}>
      {children}
    </Animated.View>
  );
}

interface PhotoPagerProps {
  noun: PhotoNoun;
  photos: readonly Photo[];
  page: number;
  locate: Locate;
  onTurn: (page: number) => void;
}

/** One photo at a time. The buttons under it do what the gestures do, for a mouse or a screen reader. */
export function PhotoPager({ noun, photos, page, locate, onTurn }: PhotoPagerProps) {
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState<Size>({ width, height });
  const { gesture, zoom, position, shownScale, zoomTo } = useViewerGestures({
    frame,
    photo: photos[page] ?? frame,
    page,
    pages: photos.length,
    onTurn,
  });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
          className="flex-1 overflow-hidden"
        >
          {photos.map(
            ({ id, fileName }, index) =>
              Math.abs(index - page) <= 1 && (
                <Page
                  key={id}
                  index={index}
                  isCurrent={index === page}
                  width={frame.width}
                  position={position}
                  zoom={zoom}
                >
                  <PhotoImage
                    fileName={fileName}
                    locate={locate}
                    label={`${CAPITALISED[noun]} ${index + 1}`}
                    look="full"
                  />
                </Page>
              ),
          )}
        </View>
      </GestureDetector>
      <View className="flex-row items-center px-1.5 py-2">
        <IconButton
          label="Previous"
          isRepeatable
          icon="chevron-back"
          color="on-hero"
          disabled={page === 0}
          onPress={() => onTurn(page - 1)}
        />
        <View className="flex-1 flex-row items-center justify-center">
          <IconButton
            label="Zoom out"
            isRepeatable
            icon="remove"
            color="on-hero"
            disabled={shownScale <= 1}
            onPress={() => zoomTo(Math.ceil(shownScale) - 1)}
          />
          <Text weight="semibold" color="on-hero" className="min-w-12 text-center">
            {`${shownScale}×`}
          </Text>
          <IconButton
            label="Zoom in"
            isRepeatable
            icon="add"
            color="on-hero"
            disabled={shownScale >= MAX_ZOOM}
            onPress={() => zoomTo(Math.floor(shownScale) + 1)}
          />
        </View>
        <IconButton
          label="Next"
          isRepeatable
          icon="chevron-forward"
          color="on-hero"
          disabled={page === photos.length - 1}
          onPress={() => onTurn(page + 1)}
        />
      </View>
    </GestureHandlerRootView>
  );
}
