import { LIMITS, newCompanySchema } from '@baton/domain';
import { type ReactNode, useState } from 'react';

import { Button, ChoiceSheet, Group, ListRow, TextField } from '@/components/ui';
import {
  enterCompany,
  newId,
  selectLanguage,
  useAppDispatch,
  useAppSelector,
  useDraft,
} from '@/data';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS, useT } from '@/i18n';
import { useAttempt } from '@/lib/useAttempt';

import { FailureNotice } from './FailureNotice';
import { useCreateCompanyMutation } from './identityApi';
import { goToToday } from './navigation';
import { useNameField } from './useNameField';

export function NewCompanyForm(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const ownName = useNameField();
  const [id] = useState(() => dispatch(newId()));
  const [name, setName] = useDraft('companyName');
  const [defaultLanguage, setDefaultLanguage] = useState(useAppSelector(selectLanguage));
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const [createCompany] = useCreateCompanyMutation();
  const { run, isBusy, failure } = useAttempt();
  const { data: company } = newCompanySchema.safeParse({ id, name, defaultLanguage });

  function submit(): void {
    setWasTried(true);
    if (!ownName.save() || !company) return;
    run(async () => {
      dispatch(enterCompany(await createCompany(company).unwrap()));
      setWasTried(false);
      setName('');
      goToToday();
    });
  }

  return (
    <>
      {ownName.field}
      <TextField
        label={t('identity.companyName')}
        error={wasTried && !company ? t('identity.companyNameMissing') : null}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        maxLength={LIMITS.companyName}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Group>
        <ListRow
          label={t('identity.defaultLanguage')}
          value={LANGUAGE_NAMES[defaultLanguage]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Group>
      <FailureNotice failure={failure} />
      <Button label={t('identity.createCompany')} busy={isBusy} onPress={submit} />
      {isChoosingLanguage && (
        <ChoiceSheet
          title={t('identity.defaultLanguage')}
          options={LANGUAGE_OPTIONS}
          value={defaultLanguage}
          onSelect={setDefaultLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
