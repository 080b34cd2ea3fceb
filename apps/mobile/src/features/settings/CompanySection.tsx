import { isAdmin } from '@baton/domain';
import IconBuilding from '@tabler/icons-react-native/IconBuilding';
import IconCreditCard from '@tabler/icons-react-native/IconCreditCard';
import IconDoorExit from '@tabler/icons-react-native/IconDoorExit';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ChoiceSheet, Group, ListRow } from '@/components/ui';
import {
  enterCompany,
  selectCompanies,
  selectCompany,
  selectMe,
  selectMembers,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';

import { useLeaveCompany } from './useLeaveCompany';

export function CompanySection(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const current = useAppSelector(selectCompany);
  const companies = useAppSelector(selectCompanies);
  // A sole member has nobody to leave the company to. It goes with their account.
  const hasColleagues = useAppSelector(selectMembers).size > 1;
  const askAndLeave = useLeaveCompany();
  const [isSwitching, setIsSwitching] = useState(false);

  function switchTo(companyId: string): void {
    const company = companies.find(({ id }) => id === companyId);
    if (!company || companyId === current.id) return;
    router.dismissTo('/');
    dispatch(enterCompany(company));
  }

  return (
    <>
      <Group caption={current.name}>
        {isAdmin(me) && (
          <ListRow icon={IconUsers} label={t('team.title')} onPress={() => router.push('/team')} />
        )}
        <ListRow
          icon={IconCreditCard}
          label={t('settings.subscription')}
          onPress={() => router.push('/subscription')}
        />
        {companies.length > 1 && (
          <ListRow
            icon={IconBuilding}
            label={t('settings.switchCompany')}
            onPress={() => setIsSwitching(true)}
          />
        )}
        <ListRow
          icon={IconPlus}
          label={t('settings.addCompany')}
          onPress={() => router.push('/onboarding')}
        />
        {hasColleagues && (
          <ListRow
            icon={IconDoorExit}
            label={t('settings.leaveCompany')}
            destructive
            onPress={askAndLeave}
          />
        )}
      </Group>
      {isSwitching && (
        <ChoiceSheet
          title={t('settings.switchCompany')}
          options={companies.map(({ id, name }) => ({ value: id, label: name }))}
          value={current.id}
          onSelect={switchTo}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </>
  );
}
