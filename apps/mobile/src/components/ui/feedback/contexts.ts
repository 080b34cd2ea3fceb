import { createContext, use } from 'react';

import { type Action } from '../action';

export interface Toast {
  message: string;
  detail?: string;
  /** A success, unless it says otherwise. */
  tone?: 'success' | 'info' | 'danger';
  action?: Action;
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface FeedbackActions {
  toast: (toast: Toast) => void;
  dismissToast: () => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Makes a layer the topmost, until the returned function is called. */
  raiseLayer: (id: string) => () => void;
}

export interface ShownFeedback {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  topLayer: string | undefined;
}

export const ActionsContext = createContext<FeedbackActions | null>(null);
export const ShownContext = createContext<ShownFeedback | null>(null);

export function useFeedbackActions(): FeedbackActions {
  const actions = use(ActionsContext);
  if (!actions) throw new Error('FeedbackProvider is not mounted');
  return actions;
}

export function useToast(): FeedbackActions['toast'] {
  return useFeedbackActions().toast;
}

export function useConfirm(): FeedbackActions['confirm'] {
  return useFeedbackActions().confirm;
}
