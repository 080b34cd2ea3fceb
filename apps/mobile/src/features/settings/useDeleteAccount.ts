import { isAdmin } from '@baton/domain';
import { router } from 'expo-router';

import { useConfirm, useToast } from '@/components/ui';
import {
  type AppState,
  eraseAccount,
  failureCodeOf,
  selectMembers,
  selectUser,
  useAppDispatch,
  useAppSelector,
  usePreference,
} from '@/data';
import { errorKey, useT } from '@/i18n';
import { paragraphs } from '@/lib/paragraphs';

import { useDeleteAccountMutation } from './accountApi';

/** In the open company. The device does not know the members of the others; the server does. */
function selectIsOnlyAdminOfOthers(state: AppState): boolean {
  const members = [...selectMembers(state).values()];
  const [admin, ...otherAdmins] = members.filter(isAdmin);
  return members.length > 1 && otherAdmins.length === 0 && admin?.userId === selectUser(state)?.id;
}

export function useDeleteAccount(renewalWarning: string | null): {
  askAndDelete: () => Promise<void>;
  isDeleting: boolean;
} {
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const isBlocked = useAppSelector(selectIsOnlyAdminOfOthers);
  const [, setKeepsAccount] = usePreference('keepsAccount', false);
  const [deleteAccount, { isLoading: isDeleting }] = useDeleteAccountMutation();

  async function offerTeam(): Promise<void> {
    const question = { title: t('errors.last_admin'), message: t('settings.lastAdmin') };
    if (await confirm({ ...question, confirmLabel: t('team.title') })) router.push('/team');
  }

  async function askAndDelete(): Promise<void> {
    if (isBlocked) return offerTeam();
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
