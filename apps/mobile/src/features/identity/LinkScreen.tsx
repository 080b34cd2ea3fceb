import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button, Loading, Notice } from '@/components/ui';
import { failureCodeOf, selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { FailureNotice } from './FailureNotice';
import { goToToday, useRouteCode } from './navigation';
import { useDeviceLink } from './useDeviceLink';
import { WelcomePage } from './WelcomePage';

export function LinkScreen(): ReactNode {
  const code = useRouteCode('device', 'recovery');
  return code ? <LinkPrompt key={code} code={code} /> : <InvalidLink />;
}

function InvalidLink(): ReactNode {
  const t = useT();
  return (
    <WelcomePage
      title={t('identity.linkFailed')}
      text={t('identity.linkInvalid')}
      actions={<Button label={t('identity.continue')} onPress={goToToday} />}
    />
  );
}

function LinkPrompt({ code }: { code: string }): ReactNode {
  const t = useT();
  const { link, warning, isBusy, failure } = useDeviceLink();
  // A link must never replace someone's account unasked.
  const [mustAsk] = useState(useAppSelector(selectUser) !== null);
  const linkAtOnce = useEffectEvent(() => link(code));
  useEffect(() => {
    if (!mustAsk) linkAtOnce();
  }, [mustAsk]);

  if (failureCodeOf(failure) === 'code_invalid') return <InvalidLink />;
  if (!mustAsk && !failure)
    return <WelcomePage title={t('identity.linking')} actions={<Loading />} />;
  return (
    <WelcomePage
      title={t(mustAsk ? 'identity.linkQuestion' : 'identity.linkFailed')}
      text={mustAsk ? t('identity.linkText') : undefined}
      actions={
        <>
          <FailureNotice failure={failure} />
          <Button
            label={t(mustAsk ? 'identity.linkConfirm' : 'common.retry')}
            busy={isBusy}
            onPress={() => link(code)}
          />
          <Button
            label={t('common.cancel')}
            variant="plain"
            disabled={isBusy}
            onPress={goToToday}
          />
        </>
      }
    >
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </WelcomePage>
  );
}
