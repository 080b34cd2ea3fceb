import { newInviteSchema } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { Button, Notice, Sheet, TextField } from '@/components/ui';
import { selectCompany, useAppSelector, useDraft } from '@/data';
import { errorKey, useT } from '@/i18n';

import { useCreateInviteMutation } from './teamApi';
import { useSendInvite } from './useSendInvite';

export function EmailInviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const { mail } = useSendInvite();
  const companyId = useAppSelector(selectCompany).id;
  const [email, setEmail] = useDraft(`inviteEmail/${companyId}`);
  const [wasTried, setWasTried] = useState(false);
  const [createInvite, { isLoading, error }] = useCreateInviteMutation();
  const { data: addressee } = newInviteSchema.safeParse({ email });

  async function submit(): Promise<void> {
    setWasTried(true);
    if (!addressee || isLoading) return;
    const { data: invite } = await createInvite({ companyId, ...addressee });
    if (!invite) return;
    onClose();
    setEmail('');
    await mail(invite);
  }

  return (
    <Sheet title={t('team.inviteByEmail')} onClose={onClose}>
      <TextField
        label={t('team.email')}
        hint={t('team.onePerson')}
        error={wasTried && !addressee ? t('team.emailInvalid') : null}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submit}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {error && <Notice tone="danger" message={t(errorKey(error))} />}
      <Button label={t('team.writeEmail')} busy={isLoading} onPress={submit} />
    </Sheet>
  );
}
