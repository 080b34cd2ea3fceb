import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

import { type OverlayProps } from './overlayProps';

/** The system's fade, with a margin. An unmounted modal cannot report that it has gone. */
const DISMISSAL_MS = 400;
let lastDismissedAt = -DISMISSAL_MS;

/** Draws a layer in the open modal, or takes it away. */
type SetLayer = (id: string, layer: OverlayProps | null) => void;
const SetLayerContext = createContext<SetLayer | null>(null);

/**
 * iOS freezes when two nested modals close together, or when one opens while another is closing.
 * So there is one modal at a time, and an overlay inside another is only a layer of it.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const setLayer = use(SetLayerContext);
  return setLayer ? <InnerOverlay layer={props} setLayer={setLayer} /> : <OnlyModal {...props} />;
}

function OnlyModal(props: OverlayProps): ReactNode {
  const [isFree, setIsFree] = useState(false);
  const [inner, setInner] = useState<ReadonlyMap<string, OverlayProps>>(new Map());
  const [setLayer] = useState(
    (): SetLayer => (id, layer) =>
      setInner((before) => {
        const after = new Map(before);
        if (layer) after.set(id, layer);
        else after.delete(id);
        return after;
      }),
  );

  useEffect(() => {
    const timer = setTimeout(setIsFree, lastDismissedAt + DISMISSAL_MS - performance.now(), true);
    return () => {
      clearTimeout(timer);
      lastDismissedAt = performance.now();
    };
  }, []);

  const layers: [string, OverlayProps][] = [['outermost', props], ...inner];
  return (
    <Modal
      visible={isFree}
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={layers.at(-1)?.[1].onClose}
    >
      <SetLayerContext value={setLayer}>
        {layers.map(([id, { onClose, children }], index) => (
          <View
            key={id}
            aria-hidden={index < inner.size}
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        ))}
      </SetLayerContext>
    </Modal>
  );
}

function InnerOverlay({ layer, setLayer }: { layer: OverlayProps; setLayer: SetLayer }): null {
  const id = useId();
  useLayoutEffect(() => {
    // It belongs to a field that is now covered.
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [id, setLayer]);
  useLayoutEffect(() => setLayer(id, layer), [id, layer, setLayer]);
  return null;
}
