import { pageAfterSwipe, panned, WHOLE, zoomed } from '@/components/photos/zoom';

const frame = { width: 400, height: 800 };
const photo = { width: 2000, height: 1000 };

test('zoom keeps the point under the fingers, and stays between 1 and 5', () => {
  expect(zoomed(WHOLE, 3, { x: 100, y: 50 }, frame, frame)).toEqual({ scale: 3, x: -200, y: -100 });
  expect([0.2, 9].map((scale) => zoomed(WHOLE, scale, WHOLE, photo, frame).scale)).toEqual([1, 5]);
});

test('panning stops at the edges of the photo', () => {
  const far = { x: 9999, y: 9999 };
  expect(panned({ ...WHOLE, scale: 2 }, far, photo, frame)).toEqual({ scale: 2, x: 200, y: 0 });
  expect(panned({ ...WHOLE, scale: 5 }, far, photo, frame)).toEqual({ scale: 5, x: 800, y: 100 });
});

test.each([
  [1, -150, 0, 2],
  [1, 150, 0, 0],
  [1, -40, 0, 1],
  [1, -40, -900, 2],
  [0, 300, 0, 0],
  [2, -300, 0, 2],
])('on page %d, a swipe of %d at speed %d ends on %d', (page, distance, velocity, expected) => {
  expect(pageAfterSwipe(page, 3, distance, velocity, 400)).toBe(expected);
});
