/** Escape stands in for Android's back key. */
export function onEscapeKey(handler: () => void): () => void {
  const listener = (event: KeyboardEvent) => event.key === 'Escape' && handler();
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
