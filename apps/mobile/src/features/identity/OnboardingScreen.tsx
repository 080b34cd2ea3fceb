import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { goBack } from '@/components/layout';
import { Button, SegmentedControl } from '@/components/ui';
import { selectCompanyId, selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { CodeForm } from './CodeForm';
import { NewCompanyForm } from './NewCompanyForm';
import { WelcomePage } from './WelcomePage';

const WAYS_IN = ['newCompany', 'haveCode'] as const;

interface Props {
  /** Ways to leave the account, shown to someone without a company. */
  exits: ReactNode;
  /** Why they have none, if they had one. */
  removals: ReactNode;
}

export function OnboardingScreen({ exits, removals }: Props): ReactNode {
  const t = useT();
  const user = useAppSelector(selectUser);
  const hasCompany = useAppSelector(selectCompanyId) !== null;
  const [wayIn, setWayIn] = useState<(typeof WAYS_IN)[number]>('newCompany');
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <WelcomePage
      title={t(hasCompany ? 'identity.anotherCompany' : 'identity.welcome')}
      text={t('identity.onboardingText')}
      fromTop
      actions={
        hasCompany ? <Button label={t('common.cancel')} variant="plain" onPress={goBack} /> : exits
      }
    >
      {!hasCompany && removals}
      <SegmentedControl
        label={t('identity.howToStart')}
        options={WAYS_IN.map((value) => ({ value, label: t(`identity.${value}`) }))}
        value={wayIn}
        onChange={setWayIn}
      />
      {wayIn === 'newCompany' ? <NewCompanyForm /> : <CodeForm />}
    </WelcomePage>
  );
}
