/** A phone runs one copy of the app, so nothing else changes its storage. */
export const onOutsideChange: (storageId: string, listener: () => void) => void = () => undefined;
