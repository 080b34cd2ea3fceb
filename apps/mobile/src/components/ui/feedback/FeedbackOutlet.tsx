import { type ReactNode, use, useEffect, useId, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ShownContext, useFeedbackActions } from './contexts';
import { ToastBar } from './ToastBar';

interface Props {
  /** A toast that is already up belongs to the page below, and is back once this outlet goes. */
  skipsEarlierToast?: boolean;
}

/**
 * Shows toasts where its parent has room for them, and questions from
 * inside that parent, because iOS presents a second modal only from inside the first. The outlet that was
 * mounted last is the one that shows them.
 */
export function FeedbackOutlet(props: Props): ReactNode {
  const layer = useId();
  const { raiseLayer } = useFeedbackActions();
  useEffect(() => raiseLayer(layer), [layer, raiseLayer]);
  return <Feedback {...props} layer={layer} />;
}

/** Without a layer, it shows them while no outlet is mounted. */
export function Feedback({ layer, skipsEarlierToast }: Props & { layer?: string }): ReactNode {
  const shown = use(ShownContext);
  const [skipped] = useState(skipsEarlierToast && shown?.toast);
  const { dismissToast } = useFeedbackActions();
  if (!shown || shown.topLayer !== layer) return null;
  return (
    <>
      {shown.toast && shown.toast !== skipped && (
        <ToastBar {...shown.toast} onDismiss={dismissToast} />
      )}
      {shown.question && <ConfirmDialog {...shown.question} />}
    </>
  );
}
