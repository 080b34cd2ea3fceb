import { isAdmin } from '@baton/domain';
import { router } from 'expo-router';

import { useConfirm } from '@/components/ui';
import { type AppState, selectMembers, selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';

/** In the open company. The device does not know the members of the others; the server does. */
function selectIsOnlyAdminOfOthers(state: AppState): boolean {
  const members = [...selectMembers(state).values()];
  const [admin, ...otherAdmins] = members.filter(isAdmin);
  return members.length > 1 && otherAdmins.length === 0 && admin?.userId === selectUser(state)?.id;
}

/** The only administrator must promote a colleague before going. */
export function useSuccessor(): { needsSuccessor: boolean; offerTeam: () => Promise<void> } {
  const t = useT();
  const confirm = useConfirm();

  async function offerTeam(): Promise<void> {
    const question = { title: t('errors.last_admin'), message: t('settings.lastAdmin') };
    if (await confirm({ ...question, confirmLabel: t('team.title') })) router.push('/team');
  }

  return { needsSuccessor: useAppSelector(selectIsOnlyAdminOfOthers), offerTeam };
}
