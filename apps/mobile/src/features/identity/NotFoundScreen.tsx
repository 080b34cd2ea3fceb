import { type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useT } from '@/i18n';

import { goToToday } from './navigation';
import { WelcomePage } from './WelcomePage';

export function NotFoundScreen(): ReactNode {
  const t = useT();
  return (
    <WelcomePage
      title={t('identity.notFound')}
      text={t('identity.notFoundText')}
      actions={<Button label={t('identity.goToToday')} onPress={goToToday} />}
    />
  );
}
