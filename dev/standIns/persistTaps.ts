/** On a phone, tapping a button leaves the field focused (`keyboardShouldPersistTaps`). This does the same. */
export function persistTaps(): void {
  document.addEventListener('mousedown', (event) => {
    const isOnButton = event.target instanceof Element && event.target.closest('button');
    if (isOnButton && document.activeElement?.matches('input, textarea')) event.preventDefault();
  });
}
