import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { PreparedPhoto } from '../photos';
import { hasTransparency, onWhite } from './onWhite';

/** The files that the picker and the image library hand each other, by their addresses. */
export interface TemporaryFiles {
  read(uri: string): Promise<ArrayBuffer>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): string;
  discard(uri: string): void;
}

/** A copy this small tells whether a photo is transparent, so an opaque one is never read by pixel. */
const PROBE_SIDE = 64;

/** Encoding afresh turns HEIC into JPEG, applies the orientation and drops the location. */
export async function preparePhoto(
  pick: string,
  longestSide: number,
  files: TemporaryFiles,
): Promise<PreparedPhoto | null> {
  const cleanUps: (() => void)[] = [];

  function held<Native extends { release(): void }>(native: Native): Native {
    cleanUps.push(() => native.release());
    return native;
  }

  function temporary(uri: string): string {
    cleanUps.push(() => files.discard(uri));
    return uri;
  }

  async function shrink(context: ImageManipulatorContext, image: ImageRef, side: number) {
    const scale = side / Math.max(image.width, image.height);
    if (scale >= 1) return image;
    const fit = (length: number) => Math.max(1, Math.round(length * scale));
    return held(
      await context.resize({ width: fit(image.width), height: fit(image.height) }).renderAsync(),
    );
  }

  const asPng = async (image: ImageRef) =>
    files.read(temporary((await image.saveAsync({ format: SaveFormat.PNG })).uri));

  try {
    const context = held(ImageManipulator.manipulate(pick));
    // The picker's own width and height may ignore the orientation, so the photo is measured here.
    const upright = await context.renderAsync().then(held, () => null);
    if (!upright) return null;

    let image = await shrink(context, upright, longestSide);
    if (hasTransparency(await asPng(await shrink(context, image, PROBE_SIDE)))) {
      const flat = temporary(files.write('on-white.bmp', await onWhite(await asPng(image))));
      image = held(await held(ImageManipulator.manipulate(flat)).renderAsync());
    }
    const { uri, base64, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.8,
      base64: true,
    });
    temporary(uri);
    return base64 ? { base64, width, height } : null;
  } finally {
    for (const cleanUp of cleanUps) cleanUp();
  }
}
