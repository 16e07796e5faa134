import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { Thumbnails } from '@/components/photos/Thumbnails';
import { confirm, inform } from '@/components/ui/sheet/dialogs';
import { showMenu } from '@/components/ui/sheet/menu';
import type { PhotoOrigin } from '@/device/photos';
import { useStack, type ScreenProps } from '@/navigation/routes';
import type { Draft } from '@/photos/draft';
import type { Recipient, Rejects } from '@/photos/intake';
import { MAX_PHOTOS } from '@/planning/limits';
import { formatCount } from '@/planning/wording/format';
import { useRuntime } from '@/store/hooks';
import { attempt } from '../failures/attempt';
import { viewedAlbum, type Album } from './album';

function reportRejects({ unreadable, overLimit }: Rejects) {
  const reasons = [
    unreadable > 0 && `${formatCount(unreadable, 'file')} could not be read as a photo.`,
    overLimit > 0 &&
      `${formatCount(overLimit, 'file')} did not fit, as ${MAX_PHOTOS} is the limit.`,
  ].filter(Boolean);
  if (reasons.length === 0) return;
  void inform({
    title: `${formatCount(unreadable + overLimit, 'file')} not added`,
    text: reasons.join(' '),
    icon: 'image-outline',
    tone: 'warning',
  });
}

const confirmOpenSettings = (origin: PhotoOrigin) =>
  confirm({
    title: 'Allow access in Settings',
    text: `Wholepack may not use your ${origin === 'camera' ? 'camera' : 'photo library'}. The photos you add stay on this device.`,
    icon: 'lock-closed-outline',
    tone: 'warning',
    action: 'Open Settings',
  });

interface PhotoTrayProps extends Album {
  /** What has been typed in the form around it, to be kept while a picker is open. */
  getFormValues?: () => object;
}

/** Thumbnails that open the viewer, and the way to add more. */
export function PhotoTray({ noun, photos, onChange, getFormValues }: PhotoTrayProps) {
  const { device, library, intake } = useRuntime();
  const navigation = useStack();
  const route = useRoute<ScreenProps<'Material' | 'MaterialForm' | 'Purchase'>['route']>();
  const [waiting, setWaiting] = useState(0);
  const failureTitle = `Could not add the ${noun}`;

  const recipient: Recipient = {
    room: MAX_PHOTOS - photos.length,
    receive: async (photo) => onChange?.((current) => [...current, photo]),
    onWaiting: setWaiting,
  };

  const draft = (): Draft => ({
    projectId: route.params.projectId,
    fileNames: photos.map(({ fileName }) => fileName),
    routes: navigation.getState().routes.map(({ key, name, params }) => ({
      name,
      params: { ...params, resumed: key === route.key ? { values: getFormValues?.() } : undefined },
    })),
  });

  const add = (origin: PhotoOrigin) =>
    attempt(failureTitle, async () => {
      const outcome = await intake.add(origin, draft(), recipient);
      if (outcome !== 'denied') reportRejects(outcome);
      else if (await confirmOpenSettings(origin)) await device.photoSource.openSettings();
    });

  const resume = useEffectEvent(() =>
    attempt(failureTitle, () => intake.resume(recipient).then(reportRejects)),
  );
  const isResumed = route.params.resumed !== undefined;
  useEffect(() => {
    if (isResumed) void resume();
  }, [isResumed]);

  const handleAdd = () =>
    showMenu(`Add ${noun}`, [
      { label: 'Take photo', icon: 'camera-outline', onPress: () => add('camera') },
      { label: 'Choose from library', icon: 'images-outline', onPress: () => add('library') },
    ]);

  function handleOpen(index: number) {
    Keyboard.dismiss();
    viewedAlbum.setState({ noun, photos, onChange });
    navigation.navigate('Viewer', { index });
  }

  if (!onChange && photos.length === 0) return null;
  return (
    <Thumbnails
      noun={noun}
      photos={photos}
      waiting={waiting}
      locate={library.locate}
      onOpen={handleOpen}
      onAdd={onChange && handleAdd}
    />
  );
}
