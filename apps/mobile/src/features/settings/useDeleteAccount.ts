import { useRenewalWarning } from '@/components/subscription';
import { useConfirm, useToast } from '@/components/ui';
import {
  eraseAccount,
  failureCodeOf,
  selectUser,
  useAppDispatch,
  useAppSelector,
  usePreference,
} from '@/data';
import { errorKey, useT } from '@/i18n';
import { paragraphs } from '@/lib/paragraphs';

import { useDeleteAccountMutation } from './accountApi';
import { useSuccessor } from './useSuccessor';

export function useDeleteAccount(): {
  askAndDelete: () => Promise<void>;
  isDeleting: boolean;
} {
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const renewalWarning = useRenewalWarning();
  const { needsSuccessor, offerTeam } = useSuccessor();
  const [, setKeepsAccount] = usePreference('keepsAccount', false);
  const [deleteAccount, { isLoading: isDeleting }] = useDeleteAccountMutation();

  async function askAndDelete(): Promise<void> {
    if (needsSuccessor) return offerTeam();
    const isConfirmed = await confirm({
      title: t('settings.deleteQuestion'),
      message: paragraphs(t('settings.deleteText'), renewalWarning),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed || !userId) return;
    const { error } = await deleteAccount(undefined);
    if (error) {
      const reason = failureCodeOf(error) === 'last_admin' ? 'settings.lastAdmin' : errorKey(error);
      return toast({ message: t(reason), tone: 'danger' });
    }
    setKeepsAccount(false);
    await dispatch(eraseAccount(userId));
  }

  return { askAndDelete, isDeleting };
}
