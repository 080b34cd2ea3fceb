import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardStickyView } from '@/native/keyboard/keyboardViews';
import { spacing } from '@/theme';

import {
  ActionsContext,
  type FeedbackActions,
  ShownContext,
  type ShownFeedback,
  type Toast,
} from './contexts';
import { Feedback } from './FeedbackOutlet';

const TOAST_MS = { plain: 3500, withAction: 6000 };

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [question, setQuestion] = useState<ShownFeedback['question']>(null);
  const [layers, setLayers] = useState<string[]>([]);
  const [actions] = useState<FeedbackActions>(() => ({
    // The change that a toast tells of is painted first.
    toast: (told) => startTransition(() => setToast(told)),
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
      // What a closing sheet has changed is painted before its toast moves to the page.
      return () =>
        startTransition(() => setLayers((raised) => raised.filter((other) => other !== id)));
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
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.foot, { bottom }]}>
          <Feedback />
        </KeyboardStickyView>
      </ShownContext>
    </ActionsContext>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
