import { decode, toRGBA8 } from 'upng-js';
import { pause } from '../pause';

// JPEG has no transparency, and Android's encoder turns it black. The image library can lay a
// photo on a colour only in a browser, so a transparent one is laid on white here.

const OPAQUE = 255;
const HEADER_BYTES = 54;
/** A phone has no JIT, so the screen gets a turn after this many. */
const ROWS_AT_A_TIME = 32;

function pixelsOf(png: ArrayBuffer) {
  const image = decode(png);
  const [frame = new ArrayBuffer(0)] = toRGBA8(image);
  return { width: image.width, height: image.height, rgba: new Uint8Array(frame) };
}

export const hasTransparency = (png: ArrayBuffer): boolean =>
  // Resampling may leave an opaque pixel a step or two short.
  pixelsOf(png).rgba.some((byte, at) => at % 4 === 3 && byte < OPAQUE - 2);

/** An empty 32-bit BMP, its rows running upwards. Every platform reads one, and it needs no compressing. */
function blankBitmap(width: number, height: number) {
  const bytes = new Uint8Array(HEADER_BYTES + width * height * 4);
  const onePlaneOf32Bits = 0x200001;
  const header = Uint32Array.of(bytes.length, 0, HEADER_BYTES, 40, width, height, onePlaneOf32Bits);
  bytes.set(new TextEncoder().encode('BM'));
  bytes.set(new Uint8Array(header.buffer), 2);
  return bytes;
}

/** The PNG laid on white, as a BMP file. */
export async function onWhite(png: ArrayBuffer): Promise<Uint8Array<ArrayBuffer>> {
  const { width, height, rgba } = pixelsOf(png);
  const bitmap = blankBitmap(width, height).fill(OPAQUE, HEADER_BYTES);
  for (let row = 0, from = 0; row < height; row++) {
    if (row % ROWS_AT_A_TIME === 0) await pause();
    let to = HEADER_BYTES + (height - 1 - row) * width * 4;
    for (let column = 0; column < width; column++, from += 4, to += 4) {
      const alpha = (rgba[from + 3] ?? 0) / OPAQUE;
      for (let channel = 0; alpha > 0 && channel < 3; channel++) {
        bitmap[to + 2 - channel] = OPAQUE - (OPAQUE - (rgba[from + channel] ?? 0)) * alpha;
      }
    }
  }
  return bitmap;
}
