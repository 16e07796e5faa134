const focusedField = () => document.querySelector<HTMLElement>('input:focus, textarea:focus');

/** Plays what a phone's scroll views do with the focus: a tap on a control keeps it, and a drag ends it. */
export function playPhoneKeyboard(): void {
  document.addEventListener('mousedown', (event) => {
    const control = event.target instanceof Element && event.target.closest('button, [tabindex]');
    if (control && focusedField()) event.preventDefault();
  });
  // A browser cancels the pointer once it takes a touch for scrolling.
  document.addEventListener('pointercancel', ({ target }) => {
    if (target instanceof Element && target.closest('[data-testid=form]')) focusedField()?.blur();
  });
}

/** Escape stands in for Android's back key. */
export function onEscapeKey(handler: () => void): () => void {
  const listener = (event: KeyboardEvent) => event.key === 'Escape' && handler();
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
