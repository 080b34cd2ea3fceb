import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Button, Loading } from '@/components/ui';
import { enterCompany, failureCodeOf, useAppDispatch } from '@/data';
import { useT } from '@/i18n';
import { useAttempt } from '@/lib/useAttempt';

import { FailureNotice } from './FailureNotice';
import { useAcceptInviteMutation, useInvitePreviewQuery } from './identityApi';
import { goToToday } from './navigation';
import { OpenInApp } from './OpenInApp';
import { useNameField } from './useNameField';
import { WelcomePage } from './WelcomePage';

export function InvalidInvite(): ReactNode {
  const t = useT();
  return (
    <WelcomePage
      title={t('errors.invite_invalid')}
      text={t('identity.inviteInvalidText')}
      actions={<Button label={t('identity.continue')} onPress={goToToday} />}
    />
  );
}

export function Invitation({ code }: { code: string }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const ownName = useNameField();
  const { data: preview, error, isFetching, refetch } = useInvitePreviewQuery(code);
  const [acceptInvite] = useAcceptInviteMutation();
  const { run, isBusy, failure } = useAttempt();
  const problem = failure ?? error;

  function enter(): void {
    run(async () => {
      dispatch(enterCompany(await acceptInvite(code).unwrap()));
      goToToday();
    });
  }

  // For a member, accepting spends nothing and only answers with the company.
  const isMember = preview?.alreadyMember;
  const enterAsMember = useEffectEvent(enter);
  useEffect(() => {
    if (isMember) enterAsMember();
  }, [isMember]);

  if (failureCodeOf(problem) === 'invite_invalid') return <InvalidInvite />;
  if (!preview || (isMember && !problem)) {
    return (
      <WelcomePage
        title={t(problem ? 'identity.inviteUnavailable' : 'identity.invited')}
        actions={
          <>
            <FailureNotice failure={problem} />
            {problem ? (
              <Button label={t('common.retry')} busy={isFetching} onPress={refetch} />
            ) : (
              <Loading />
            )}
            <Button label={t('common.cancel')} variant="plain" onPress={goToToday} />
          </>
        }
      />
    );
  }
  return (
    <WelcomePage
      title={t('identity.joinCompany', { company: preview.companyName })}
      text={
        preview.inviterName ? t('identity.invitedBy', { name: preview.inviterName }) : undefined
      }
      actions={
        <>
          <FailureNotice failure={failure} />
          <OpenInApp code={code} />
          <Button
            label={t('identity.accept')}
            busy={isBusy}
            onPress={() => ownName.save() && enter()}
          />
          <Button
            label={t('identity.decline')}
            variant="plain"
            disabled={isBusy}
            onPress={goToToday}
          />
        </>
      }
    >
      {ownName.field}
    </WelcomePage>
  );
}
