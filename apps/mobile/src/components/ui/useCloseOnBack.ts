/** Android's back already reaches a Modal's `onRequestClose`, so only a browser needs more. */
export const useCloseOnBack: (onClose: () => void) => void = () => undefined;
