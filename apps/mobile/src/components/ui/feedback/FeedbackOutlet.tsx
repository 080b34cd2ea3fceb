import { type ReactNode, use, useEffect } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ShownContext, useFeedbackActions } from './contexts';
import { ToastBar } from './ToastBar';

/**
 * A modal covers the root, and iOS presents a second one only from inside the first.
 * So each open sheet has an outlet with a `layer` id, and the topmost shows the feedback.
 */
export function FeedbackOutlet({ layer }: { layer?: string }): ReactNode {
  const shown = use(ShownContext);
  const { raiseLayer, dismissToast } = useFeedbackActions();
  useEffect(() => (layer ? raiseLayer(layer) : undefined), [layer, raiseLayer]);

  if (!shown || shown.topLayer !== layer) return null;
  return (
    <>
      {shown.toast && <ToastBar {...shown.toast} onDismiss={dismissToast} />}
      {shown.question && <ConfirmDialog {...shown.question} />}
    </>
  );
}
