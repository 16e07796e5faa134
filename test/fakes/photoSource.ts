/** A camera and library whose next picks a test sets. Each pick's text becomes its photo's bytes. */
export function fakePhotoSource() {
  const source = {
    picks: [],
    pick: jest.fn(async () => source.picks),
    recoverPicks: async () => source.picks,
    prepare: jest.fn(async (pick) =>
      pick.endsWith('.pdf') ? null : { base64: btoa(pick), width: 4, height: 3 },
    ),
    discard: jest.fn(),
    openSettings: jest.fn(async () => {}),
  };
  return source;
}
