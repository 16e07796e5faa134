import { useEffect } from 'react';
import { PHOTO_NOUNS } from '@/components/photos/photoNoun';
import { confirm, inform } from '@/components/ui/sheet/dialogs';
import { showMenu } from '@/components/ui/sheet/menu';
import type { PhotoOrigin } from '@/device/photos';
import type { Rejects } from '@/photos/intake';
import type { Picking } from '@/planning/drafts';
import { MAX_PHOTOS } from '@/planning/limits';
import { formatCount } from '@/planning/wording/format';
import { useRuntime } from '@/store/hooks';
import type { Runtime } from '@/store/runtime';
import { attempt } from '../failures/attempt';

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

const reportLost = () =>
  inform({
    title: 'A photo did not come through',
    text: 'Wholepack was closed while it was being added. Take or choose it again.',
    icon: 'image-outline',
    tone: 'warning',
  });

const confirmOpenSettings = (origin: PhotoOrigin) =>
  confirm({
    title: 'Allow access in Settings',
    text: `Wholepack may not use your ${origin === 'camera' ? 'camera' : 'photo library'}. The photos you add stay on this device.`,
    icon: 'lock-closed-outline',
    tone: 'warning',
    action: 'Open Settings',
  });

export function showAddPhotoMenu({ device, intake }: Runtime, picking: Picking): void {
  const noun = PHOTO_NOUNS[picking.owner.ownerType];
  const add = (origin: PhotoOrigin) =>
    attempt(`Could not add the ${noun}`, async () => {
      const outcome = await intake.add(picking, origin);
      if (outcome !== 'denied') reportRejects(outcome);
      else if (await confirmOpenSettings(origin)) await device.photoSource.openSettings();
    });
  showMenu(`Add ${noun}`, [
    { label: 'Take photo', icon: 'camera-outline', onPress: () => add('camera') },
    { label: 'Choose from library', icon: 'images-outline', onPress: () => add('library') },
  ]);
}

/** Takes in a photo that was picked while the system had ended the app. */
export function usePhotoRecovery(): void {
  const { intake } = useRuntime();
  useEffect(() => {
    void attempt('Could not add the photo', async () => {
      const outcome = await intake.recover();
      if (outcome === 'lost') await reportLost();
      else if (outcome) reportRejects(outcome);
    });
  }, [intake]);
}
