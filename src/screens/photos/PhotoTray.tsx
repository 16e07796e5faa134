import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { PHOTO_NOUNS } from '@/components/photos/photoNoun';
import { Thumbnails } from '@/components/photos/Thumbnails';
import { useStack } from '@/navigation/routes';
import { MAX_PHOTOS } from '@/planning/limits';
import type { PhotoOwner } from '@/planning/records';
import { usePhotos, useRuntime } from '@/store/hooks';
import { showAddPhotoMenu } from './photoCommands';

interface PhotoTrayProps extends PhotoOwner {
  isReadOnly?: boolean;
}

/** Thumbnails that open the viewer, and the way to add more. */
export function PhotoTray({ isReadOnly, ...owner }: PhotoTrayProps) {
  const runtime = useRuntime();
  const navigation = useStack();
  const photos = usePhotos(owner);
  const waiting = useStore(runtime.intake.waiting, (counts) => counts[owner.ownerId] ?? 0);

  const handleAdd = () => showAddPhotoMenu(runtime, { owner, room: MAX_PHOTOS - photos.length });

  function handleOpen(index: number) {
    Keyboard.dismiss();
    navigation.navigate('Viewer', { owner, index });
  }

  if (isReadOnly && photos.length === 0) return null;
  return (
    <Thumbnails
      noun={PHOTO_NOUNS[owner.ownerType]}
      photos={photos}
      waiting={waiting}
      locate={runtime.library.locate}
      onOpen={handleOpen}
      onAdd={isReadOnly ? undefined : handleAdd}
    />
  );
}
