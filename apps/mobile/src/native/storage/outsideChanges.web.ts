export function onOutsideChange(storageId: string, listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key?.startsWith(storageId)) listener();
  });
}
