import { readCode } from '@baton/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, TextField, useConfirm } from '@/components/ui';
import { type TranslationKey, useT } from '@/i18n';
import { readClipboard } from '@/native/share';

import { FailureNotice } from './FailureNotice';
import { useDeviceLink } from './useDeviceLink';

export function CodeForm(): ReactNode {
  const t = useT();
  const confirm = useConfirm();
  const { link, warning, isBusy, failure } = useDeviceLink();
  // Not a draft: a recovery code must not stay on disk.
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<TranslationKey | null>(null);

  function change(next: string): void {
    setText(next);
    setProblem(null);
  }

  async function paste(): Promise<void> {
    const pasted = await readClipboard();
    if (pasted) change(readCode(pasted)?.code ?? pasted);
    else setProblem('identity.nothingToPaste');
  }

  async function submit(): Promise<void> {
    const read = readCode(text);
    if (!read) return setProblem('identity.codeUnreadable');
    if (read.kind === 'invite') return router.push(`/join/${read.code}`);
    const question = {
      title: t('identity.linkQuestion'),
      message: warning,
      confirmLabel: t('identity.linkConfirm'),
    };
    if (!warning || (await confirm(question))) link(read.code);
  }

  return (
    <>
      <TextField
        label={t('identity.code')}
        hint={t('identity.codeHint')}
        error={problem && t(problem)}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        trailing={<Button label={t('identity.paste')} variant="plain" compact onPress={paste} />}
      />
      <FailureNotice failure={failure} />
      <Button label={t('identity.continue')} busy={isBusy} onPress={submit} />
    </>
  );
}
