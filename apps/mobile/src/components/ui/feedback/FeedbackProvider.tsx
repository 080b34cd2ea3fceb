import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  ActionsContext,
  type FeedbackActions,
  ShownContext,
  type ShownFeedback,
  type Toast,
} from './contexts';
import { FeedbackOutlet } from './FeedbackOutlet';

const TOAST_MS = { plain: 3500, withAction: 6000 };

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [question, setQuestion] = useState<ShownFeedback['question']>(null);
  const [layers, setLayers] = useState<string[]>([]);
  const [actions] = useState<FeedbackActions>(() => ({
    toast: setToast,
    dismissToast: () => setToast(null),
    confirm: (asked) =>
      new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          setQuestion(null);
          resolve(confirmed);
        };
        setQuestion({ ...asked, answer });
      }),
    raiseLayer: (id) => {
      setLayers((raised) => [...raised, id]);
      return () => setLayers((raised) => raised.filter((other) => other !== id));
    },
  }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      actions.dismissToast,
      toast.action ? TOAST_MS.withAction : TOAST_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ActionsContext value={actions}>
      <ShownContext value={{ toast, question, topLayer: layers.at(-1) }}>
        {children}
        <FeedbackOutlet />
      </ShownContext>
    </ActionsContext>
  );
}
