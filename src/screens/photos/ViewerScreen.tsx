import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CAPITALISED } from '@/components/photos/photoNoun';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import type { Photo } from '@/planning/records';
import { useRuntime } from '@/store/hooks';
import { attemptDelete } from '../failures/attempt';
import { viewedAlbum } from './album';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>) {
  const { library } = useRuntime();
  const { noun, photos, onChange } = useStore(viewedAlbum);
  const [turnedTo, setTurnedTo] = useState(route.params.index);
  const page = Math.min(turnedTo, photos.length - 1);

  const withoutIt = (all: Photo[]) => all.filter(({ id }) => id !== photos[page]?.id);
  const handleDelete = () =>
    attemptDelete({
      noun: CAPITALISED[noun],
      name: `this ${noun}`,
      effect: 'Your photo library is not touched.',
      remove: async () => onChange?.(withoutIt),
      onDeleted() {
        if (photos.length > 1) viewedAlbum.setState({ photos: withoutIt(photos) });
        else navigation.goBack();
      },
    });

  return (
    <Screen isImmersive>
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center px-1.5">
        <IconButton
          label="Close"
          icon="close"
          size={24}
          color="on-hero"
          onPress={navigation.goBack}
        />
        <Text
          role="heading"
          aria-live="polite"
          size="row"
          weight="semibold"
          color="on-hero"
          className="grow text-center"
        >
          {page + 1} of {photos.length}
        </Text>
        <View className="w-11">
          {onChange && (
            <IconButton
              label="Delete"
              icon="trash-outline"
              color="on-hero"
              onPress={handleDelete}
            />
          )}
        </View>
      </View>
      <PhotoPager
        noun={noun}
        photos={photos}
        page={page}
        locate={library.locate}
        onTurn={setTurnedTo}
      />
    </Screen>
  );
}
