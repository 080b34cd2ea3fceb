import { type Task } from '@baton/domain';

import { draftKey, remember } from '../device/device';
import { type TextField } from '../outbox/writes';
import { selectCompanyId } from '../selectors';
import { type AppState, type AppThunk } from '../state';

/** Somebody's title or notes that lost to this person's later write. Kept until discarded. */
export interface ReplacedText {
  companyId: string;
  taskTitle: string;
  field: TextField;
  text: string;
}

const NONE: ReplacedText[] = [];

export const replacedTextsName = (companyId: string | null): string => `replaced/${companyId}`;

function keyOf({ session }: AppState, companyId: string | null): string {
  return draftKey(session.current?.user.id, replacedTextsName(companyId));
}

export function selectReplacedTexts(
  state: AppState,
  companyId = selectCompanyId(state),
): ReplacedText[] {
  return (state.device.remembered[keyOf(state, companyId)] as ReplacedText[] | undefined) ?? NONE;
}

export function keepReplacedText(task: Task, field: TextField): AppThunk {
  return (dispatch, getState) => {
    const { companyId, title: taskTitle, [field]: text } = task;
    const others = selectReplacedTexts(getState(), companyId).filter((kept) => kept.text !== text);
    const replaced = { companyId, taskTitle, field, text };
    dispatch(remember(keyOf(getState(), companyId), [replaced, ...others]));
  };
}

export function discardReplacedText({ companyId, text }: ReplacedText): AppThunk {
  return (dispatch, getState) => {
    const others = selectReplacedTexts(getState(), companyId).filter((kept) => kept.text !== text);
    dispatch(remember(keyOf(getState(), companyId), others.length > 0 ? others : undefined));
  };
}
