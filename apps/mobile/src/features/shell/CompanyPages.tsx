import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { Redirect } from 'expo-router';
import { type ReactNode } from 'react';

import { Screen } from '@/components/layout';
import { EmptyState, Loading } from '@/components/ui';
import {
  refresh,
  selectCompanyId,
  selectIsCompanyLoaded,
  selectIsOnline,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';

import { PageStack } from './PageStack';

/** Lets its screens take a signed-in member and a loaded company for granted. */
export function CompanyPages(): ReactNode {
  const isSignedIn = useAppSelector((state) => selectUser(state) !== null);
  const companyId = useAppSelector(selectCompanyId);
  const isLoaded = useAppSelector(selectIsCompanyLoaded);
  if (!isSignedIn) return <Redirect href="/sign-in" />;
  if (!companyId) return <Redirect href="/onboarding" />;
  return isLoaded ? <PageStack key={companyId} /> : <FirstLoad />;
}

function FirstLoad(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const retry = { label: t('common.retry'), onPress: () => dispatch(refresh()) };
  return (
    <Screen>
      {isOnline ? (
        <Loading label={t('shell.loadingCompany')} />
      ) : (
        <EmptyState
          icon={IconCloudOff}
          title={t('shell.firstLoadOffline')}
          message={t('shell.firstLoadOfflineHint')}
          action={retry}
        />
      )}
    </Screen>
  );
}
