import { type ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { type FailureCode, failureCodeOf } from '@/data';
import { errorKey, type TranslationKey, useT } from '@/i18n';

// Someone who is not in yet needs a different next step than a member does.
const NEWCOMER_WORDING: Partial<Record<FailureCode, TranslationKey>> = {
  offline: 'identity.unreachable',
  seats_full: 'identity.seatsFull',
  code_invalid: 'identity.linkInvalid',
};

export function FailureNotice({ failure }: { failure: unknown }): ReactNode {
  const t = useT();
  if (!failure) return null;
  return (
    <Notice
      tone="danger"
      message={t(NEWCOMER_WORDING[failureCodeOf(failure)] ?? errorKey(failure))}
    />
  );
}
