import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button, Loading, Notice } from '@/components/ui';
import { failureCodeOf, holdsDeviceKey, selectUser, useAppDispatch, useAppSelector } from '@/data';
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
  const dispatch = useAppDispatch();
  const isSignedOut = useAppSelector(selectUser) === null;
  const { link, warning, isBusy, failure } = useDeviceLink();
  const [mustAsk, setMustAsk] = useState(false);
  // A link replaces the device's key, which may be someone's only way into their account.
  const askOrLink = useEffectEvent((holdsKey: boolean) =>
    holdsKey ? setMustAsk(true) : link(code),
  );
  useEffect(() => {
    void dispatch(holdsDeviceKey()).then((holdsKey) => askOrLink(holdsKey));
  }, [dispatch]);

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
      {mustAsk && isSignedOut && <Notice tone="warning" message={t('identity.linkLeavesKept')} />}
      {warning ? <Notice tone="warning" message={warning} /> : null}
    </WelcomePage>
  );
}
