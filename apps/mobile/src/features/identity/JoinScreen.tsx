import { type ReactNode } from 'react';

import { selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';

import { InvalidInvite, Invitation } from './Invitation';
import { useRouteCode } from './navigation';
import { OpenInApp } from './OpenInApp';
import { SignInButton } from './SignInButton';
import { WelcomePage } from './WelcomePage';

/** Signs in on the spot, so the link needs no remembering. */
export function JoinScreen(): ReactNode {
  const t = useT();
  const code = useRouteCode('invite');
  const user = useAppSelector(selectUser);
  if (!code) return <InvalidInvite />;
  if (user) return <Invitation key={code} code={code} />;
  return (
    <WelcomePage
      title={t('identity.invited')}
      text={t('identity.invitedText')}
      actions={
        <>
          <OpenInApp code={code} />
          <SignInButton />
        </>
      }
    />
  );
}
