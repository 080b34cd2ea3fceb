import {
  awaitedUserId,
  isClosed,
  mayEditTask,
  mayRemindAgain,
  type TodayEntry,
} from '@baton/domain';

import { type AppState, selectMe, selectNow } from '@/data';
import { type TranslationKey } from '@/i18n';

import { selectHasColleagues } from './selectors';

/** What a row's menu, and a screen reader, can offer. */
export const MENU_LABELS = {
  complete: 'today.actions.complete',
  postpone: 'today.actions.postpone',
  delegate: 'today.actions.delegate',
  ask: 'taskFields.requestInput',
  remind: 'today.actions.remind',
  withdraw: 'task.input.withdraw',
} as const satisfies Record<string, TranslationKey>;

export type Offer = keyof typeof MENU_LABELS;
export type RowAction = Offer | 'menu' | 'reopen' | 'start' | 'cancel' | 'continue';
export type Act = (action: RowAction, entry: TodayEntry) => void;

/** Only what the viewer may do to this task now. */
export function selectOffers(state: AppState, entry: TodayEntry): Offer[] {
  const { task, request } = entry;
  if (isClosed(task)) return [];
  const me = selectMe(state);
  const mayEdit = mayEditTask(me, task);
  const mayInvolveOthers = mayEdit && selectHasColleagues(state);
  const awaitsColleague = awaitedUserId(entry) !== me.userId && request?.status !== 'answered';
  const isOffered: Record<Offer, boolean> = {
    complete: mayEdit,
    postpone: mayEdit,
    delegate: mayInvolveOthers,
    ask: mayInvolveOthers,
    remind: awaitsColleague && mayRemindAgain(task, selectNow(state)),
    withdraw: request?.status === 'open' && request.fromUserId === me.userId,
  };
  return (Object.keys(isOffered) as Offer[]).filter((action) => isOffered[action]);
}
