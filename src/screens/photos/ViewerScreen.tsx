import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { CAPITALISED, PHOTO_NOUNS } from '@/components/photos/photoNoun';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import type { Photo } from '@/planning/records';
import { usePhotos, usePlan, useRuntime } from '@/store/hooks';
import { attemptDelete } from '../failures/attempt';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>) {
  const { owner } = route.params;
  const { actions, library } = useRuntime();
  const { project } = usePlan(owner.projectId);
  const photos = usePhotos(owner);
  const noun = PHOTO_NOUNS[owner.ownerType];
  const [turnedTo, setTurnedTo] = useState(route.params.index);
  const page = Math.min(turnedTo, photos.length - 1);

  const shown = photos[page];

  const handleDelete = ({ id }: Photo) =>
    attemptDelete({
      noun: CAPITALISED[noun],
      name: `this ${noun}`,
      effect: 'Your photo library is not touched.',
      remove: () => actions.deletePhoto(owner, id),
      onDeleted: photos.length === 1 ? navigation.goBack : undefined,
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
          {shown && `${page + 1} of ${photos.length}`}
        </Text>
        <View className="w-11">
          {shown && isActive(project) && (
            <IconButton
              label="Delete"
              icon="trash-outline"
              color="on-hero"
              onPress={() => handleDelete(shown)}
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
