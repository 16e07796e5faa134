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
import { preparePhoto, type TemporaryFiles } from './preparePhoto';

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

export const createExpoPhotoSource = (files: TemporaryFiles): PhotoSource => ({
  discard: files.discard,
  prepare: (pick, longestSide) => preparePhoto(pick, longestSide, files),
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
});
