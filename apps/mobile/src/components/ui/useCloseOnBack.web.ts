import { useEffect, useEffectEvent } from 'react';

/** The listeners of the open layers, the topmost last. */
const layers: unknown[] = [];

/**
 * Turns the browser's Back into closing the topmost layer. It cancels the step rather than adding a
 * history entry, since the router counts entries to go back. A step out of the app cannot be
 * cancelled, nor can any in a browser without the Navigation API.
 */
export function useCloseOnBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!('navigation' in window)) return;
    const listener = (event: NavigateEvent): void => {
      const isBack =
        event.navigationType === 'traverse' &&
        event.destination.index < (navigation.currentEntry?.index ?? 0);
      if (!isBack || !event.userInitiated || !event.cancelable || layers.at(-1) !== listener)
        return;
      event.preventDefault();
      close();
    };
    layers.push(listener);
    navigation.addEventListener('navigate', listener);
    return () => {
      layers.splice(layers.indexOf(listener), 1);
      navigation.removeEventListener('navigate', listener);
    };
  }, []);
}
