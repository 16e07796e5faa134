import { showToast } from '@/components/ui/toast';
import { createExpoPhotoSource } from '@/device/expo/photos';
import type { PhotoSource } from '@/device/photos';
import { Refusal } from '@/planning/Refusal';
import { switches } from '../switches';

const source = createExpoPhotoSource({
  read: async (uri) => (await fetch(uri)).arrayBuffer(),
  write: (name, bytes) => URL.createObjectURL(new File([bytes], name)),
  discard: (uri) => URL.revokeObjectURL(uri),
});

/** The phone's picker and manipulator. `?camera=denied` and `?library=denied` play a refusal. */
export const browserPhotoSource: PhotoSource = {
  ...source,
  async pick(origin, limit) {
    if (switches.get(origin) === 'denied') return 'denied';
    // Unlike a phone's picker, a file chooser lets any kind of file through.
    return source.pick(origin, limit).catch(() => {
      throw new Refusal('That file is not a photo. Choose one such as a JPEG or a PNG.');
    });
  },
  openSettings: async () => showToast('A phone opens Settings here'),
};
