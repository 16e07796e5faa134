import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoSource } from '../photos';
import { hasCode } from './errorCode';

const picksIn = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

const launch: PhotoSource['pick'] = async (origin, limit) => {
  // The system's library picker needs no permission.
  if (origin === 'library') {
    return picksIn(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }),
    );
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? picksIn(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
};

/** @param discard Deletes a temporary file that the picker or the manipulator has made. */
export const createExpoPhotoSource = (discard: (uri: string) => void): PhotoSource => ({
  discard,
  openSettings: () => Linking.openSettings(),

  pick: (origin, limit) =>
    launch(origin, limit).catch((error: unknown) => {
      if (hasCode(error, 'ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION')) {
        return 'denied' as const;
      }
      throw error;
    }),

  async recoverPicks() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? picksIn(result) : [];
  },

  // Encoding afresh turns HEIC into JPEG, applies the orientation and drops the location.
  async prepare(pick, longestSide) {
    const context = ImageManipulator.manipulate(pick);
    // The picker's own width and height may ignore the orientation, so the photo is measured here.
    const upright = await context.renderAsync().catch(() => null);
    let shrunk: ImageRef | undefined;
    try {
      if (!upright) return null;
      const scale = longestSide / Math.max(upright.width, upright.height);
      if (scale < 1) {
        const fit = (side: number) => Math.max(1, Math.round(side * scale));
        shrunk = await context
          .resize({ width: fit(upright.width), height: fit(upright.height) })
          .renderAsync();
      }
      const { uri, base64, width, height } = await (shrunk ?? upright).saveAsync({
        format: SaveFormat.JPEG,
        compress: 0.8,
        base64: true,
      });
      discard(uri);
      return base64 ? { base64, width, height } : null;
    } finally {
      for (const native of [shrunk, upright, context]) native?.release();
    }
  },
});
