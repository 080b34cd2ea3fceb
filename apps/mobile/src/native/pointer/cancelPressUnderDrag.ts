/** Call it as a drag ends: a mouse goes on to click whatever the drag began on. */
export function cancelPressUnderDrag(): void {
  const swallow = (click: Event): void => click.stopPropagation();
  addEventListener('click', swallow, true);
  setTimeout(() => removeEventListener('click', swallow, true));
}
