import { LIMITS, profileChangesSchema, type User } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { Avatar, Group, ListRow, Sheet, TextField } from '@/components/ui';
import { queueWrite, useAppDispatch } from '@/data';
import { useT } from '@/i18n';

export function ProfileSection({ user }: { user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [typedName, setTypedName] = useState<string | null>(null);
  const { data: changes } = profileChangesSchema.safeParse({ displayName: typedName });

  // Every way out keeps the name, so none loses what was typed.
  function saveAndClose(): void {
    if (changes && changes.displayName !== user.displayName)
      dispatch(queueWrite({ type: 'profile.edit', changes }));
    setTypedName(null);
  }

  return (
    <>
      <Group>
        <ListRow
          leading={<Avatar name={user.displayName} id={user.id} />}
          label={user.displayName || t('team.unnamed')}
          subtitle={t('settings.changeName')}
          onPress={() => setTypedName(user.displayName)}
        />
      </Group>
      {typedName !== null && (
        <Sheet
          title={t('settings.profile')}
          onClose={saveAndClose}
          submit={{ label: t('common.save'), disabled: !changes, onPress: saveAndClose }}
        >
          <TextField
            label={t('identity.yourName')}
            hint={t('identity.yourNameHint')}
            error={changes ? null : t('identity.nameMissing')}
            value={typedName}
            onChangeText={setTypedName}
            onSubmitEditing={saveAndClose}
            maxLength={LIMITS.displayName}
            autoCapitalize="words"
            autoFocus
          />
        </Sheet>
      )}
    </>
  );
}
