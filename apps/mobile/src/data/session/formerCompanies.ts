import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { draftKey, remember } from '../device/device';
import { removeEntries } from '../outbox/outbox';
import { type OutboxEntry } from '../outbox/writes';
import { type AppState, type AppThunk } from '../state';
import { replacedTextsName } from '../sync/replacedTexts';
import { formerCompanyForgotten } from './sessionSlice';

/** A company that the person was removed from, with what this device still holds for it. */
export interface FormerCompany {
  id: string;
  /** Unknown once the person has signed out and in again. */
  name: string | undefined;
  entries: OutboxEntry[];
  /** What stood in the capture field. */
  sentence: string | undefined;
}

export const sentenceDraftName = (companyId: string): string => `capture/${companyId}`;
export const taskDraftName = (companyId: string): string => `captureDraft/${companyId}`;

const selectStrandedSentences = createSelector(
  [(state: AppState) => state.session.current, (state: AppState) => state.device.remembered],
  (account, remembered): Record<string, string> => {
    const prefix = draftKey(account?.user.id, sentenceDraftName(''));
    const stranded = Object.entries(remembered)
      .filter(([key, text]) => key.startsWith(prefix) && text)
      .map(([key, text]) => [key.slice(prefix.length), text])
      .filter(([companyId]) => !account?.companies.some(({ id }) => id === companyId));
    return Object.fromEntries(stranded);
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const NONE: FormerCompany[] = [];

export const selectFormerCompanies = createSelector(
  [
    (state: AppState) => state.session.current,
    (state: AppState) => state.outbox.entries,
    selectStrandedSentences,
  ],
  (account, entries, sentences): FormerCompany[] => {
    const names = new Map(account?.formerCompanies?.map(({ id, name }) => [id, name]));
    const refusing = entries.flatMap(({ companyId, refusal }) => (refusal && companyId) ?? []);
    const ids = new Set([...names.keys(), ...refusing, ...Object.keys(sentences)]);
    for (const { id } of account?.companies ?? []) ids.delete(id);
    if (ids.size === 0) return NONE;
    return [...ids].map((id) => ({
      id,
      name: names.get(id),
      entries: entries.filter(({ companyId }) => companyId === id),
      sentence: sentences[id],
    }));
  },
);

export function forgetFormerCompany({ id, entries }: FormerCompany): AppThunk {
  return (dispatch, getState) => {
    const userId = getState().session.current?.user.id;
    dispatch(removeEntries(entries));
    for (const name of [sentenceDraftName(id), taskDraftName(id), replacedTextsName(id)]) {
      dispatch(remember(draftKey(userId, name), undefined));
    }
    dispatch(formerCompanyForgotten(id));
  };
}
