import { LIMITS, profileChangesSchema } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { TextField } from '@/components/ui';
import { queueWrite, selectUser, useAppDispatch, useAppSelector, useDraft } from '@/data';
import { useT } from '@/i18n';

interface NameField {
  /** Nothing for a person who has a name. */
  field: ReactNode;
  /** False, with the error shown, while the name is missing. */
  save: () => boolean;
}

export function useNameField(): NameField {
  const t = useT();
  const dispatch = useAppDispatch();
  const savedName = useAppSelector(selectUser)?.displayName;
  // Decided once, so that the field does not vanish while the rest of its form is being sent.
  const [isAsked] = useState(!savedName);
  const [name, setName] = useDraft('ownName');
  const [wasTried, setWasTried] = useState(false);
  const { data: changes } = profileChangesSchema.safeParse({ displayName: name });

  return {
    field: isAsked && (
      <TextField
        label={t('identity.yourName')}
        hint={t('identity.yourNameHint')}
        error={wasTried && !changes ? t('identity.nameMissing') : null}
        value={name}
        onChangeText={setName}
        maxLength={LIMITS.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
    ),
    save() {
      if (!isAsked) return true;
      setWasTried(true);
      if (changes && changes.displayName !== savedName)
        dispatch(queueWrite({ type: 'profile.edit', changes }));
      return changes !== undefined;
    },
  };
}
