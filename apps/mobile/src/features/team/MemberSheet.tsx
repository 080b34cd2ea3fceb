import { isAdmin, LIMITS, type Member, type MemberChanges } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { useRenewalWarning } from '@/components/subscription';
import { Button, Notice, Sheet, TextField, useConfirm } from '@/components/ui';
import { queueWrite, selectMe, selectMembers, useAppDispatch, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { paragraphs } from '@/lib/paragraphs';

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { userId } = member;
  const name = member.displayName || t('team.unnamed');
  const isMe = useAppSelector(selectMe).userId === userId;
  const members = useAppSelector(selectMembers);
  const isLastAdmin = isMe && [...members.values()].filter(isAdmin).length === 1;
  const renewalWarning = useRenewalWarning(member);
  const [typedNickname, setTypedNickname] = useState<string | null>(null);

  function edit(changes: MemberChanges): void {
    dispatch(queueWrite({ type: 'member.edit', userId, changes }));
  }

  // Every way out keeps the nickname, so none loses what was typed.
  function saveAndClose(): void {
    const nickname = typedNickname?.trim() || null;
    if (typedNickname !== null && nickname !== member.nickname) edit({ nickname });
    onClose();
  }

  async function switchRole(): Promise<void> {
    const stepDown = {
      title: t('team.demoteSelfQuestion'),
      message: paragraphs(t('team.demoteSelfText'), renewalWarning),
      confirmLabel: t('team.stepDown'),
    };
    if (isMe && !(await confirm(stepDown))) return;
    saveAndClose();
    edit({ role: isAdmin(member) ? 'member' : 'admin' });
  }

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('team.removeQuestion', { name }),
      message: paragraphs(t('team.removeText'), renewalWarning),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    dispatch(queueWrite({ type: 'member.remove', userId }));
  }

  return (
    <Sheet
      title={name}
      onClose={saveAndClose}
      submit={{ label: t('common.save'), onPress: saveAndClose }}
    >
      <TextField
        label={t('team.nickname')}
        hint={t('team.nicknameHint')}
        value={typedNickname ?? member.nickname ?? ''}
        onChangeText={setTypedNickname}
        onSubmitEditing={saveAndClose}
        maxLength={LIMITS.nickname}
        autoCorrect={false}
      />
      {isLastAdmin ? (
        <Notice message={t('team.lastAdmin')} />
      ) : (
        <Button
          label={t(isAdmin(member) ? 'team.demote' : 'team.promote')}
          variant="secondary"
          onPress={switchRole}
        />
      )}
      {!isMe && <Button label={t('team.remove')} variant="danger" onPress={remove} />}
    </Sheet>
  );
}
