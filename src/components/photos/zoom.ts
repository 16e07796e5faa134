export const MAX_ZOOM = 5;

export interface Size {
  width: number;
  height: number;
}

/** Measured from the centre of the frame. */
export type Point = { x: number; y: number };

/** How far a photo is enlarged, and where its centre is. */
export type Zoom = Point & { scale: number };

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

// These run on the UI thread.

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** Moves the photo, but never so far that one of its edges leaves the frame's. */
export function panned({ scale, x, y }: Zoom, by: Point, photo: Size, frame: Size): Zoom {
  'worklet';
  const shown = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const slackX = Math.max(0, (photo.width * shown - frame.width) / 2);
  const slackY = Math.max(0, (photo.height * shown - frame.height) / 2);
  return { scale, x: clamp(x + by.x, -slackX, slackX), y: clamp(y + by.y, -slackY, slackY) };
}

/** Scales the photo so that what lies under the focus stays there. */
export function zoomed(from: Zoom, wanted: number, focus: Point, photo: Size, frame: Size): Zoom {
  'worklet';
  const scale = clamp(wanted, 1, MAX_ZOOM);
  const growth = scale / from.scale - 1;
  const by = { x: (from.x - focus.x) * growth, y: (from.y - focus.y) * growth };
  return panned({ scale, x: from.x, y: from.y }, by, photo, frame);
}

/** The page that a swipe ends on. It turns past a quarter of the width, or when flicked. */
export function pageAfterSwipe(
  page: number,
  pages: number,
  distance: number,
  velocity: number,
  width: number,
): number {
  'worklet';
  const reach = distance + velocity * 0.15;
  return Math.abs(reach) > width / 4 ? clamp(page - Math.sign(reach), 0, pages - 1) : page;
}
