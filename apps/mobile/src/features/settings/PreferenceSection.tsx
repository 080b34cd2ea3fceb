import { type Language, type User } from '@baton/domain';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconContrast from '@tabler/icons-react-native/IconContrast';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import { type ReactNode, useState } from 'react';

import { ChoiceSheet, Group, ListRow } from '@/components/ui';
import { queueWrite, selectLanguage, useAppDispatch, useAppSelector, usePreference } from '@/data';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS, useT } from '@/i18n';
import { type Appearance, APPEARANCES } from '@/theme';

import { NotificationSheet } from './NotificationSheet';

export function PreferenceSection({ user }: { user: User }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [appearance, setAppearance] = usePreference<Appearance>('appearance', 'system');
  const [sheet, setSheet] = useState<'language' | 'appearance' | 'notifications' | null>(null);
  const [language, setLanguage] = usePreference('language', useAppSelector(selectLanguage));

  function chooseLanguage(chosen: Language): void {
    setLanguage(chosen);
    dispatch(queueWrite({ type: 'profile.edit', changes: { language: chosen } }));
  }

  return (
    <>
      <Group caption={t('settings.preferences')}>
        <ListRow
          icon={IconLanguage}
          label={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setSheet('language')}
        />
        <ListRow
          icon={IconContrast}
          label={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setSheet('appearance')}
        />
        <ListRow
          icon={IconBell}
          label={t('settings.notifications')}
          onPress={() => setSheet('notifications')}
        />
      </Group>
      {sheet === 'language' && (
        <ChoiceSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={chooseLanguage}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'appearance' && (
        <ChoiceSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onSelect={setAppearance}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'notifications' && (
        <NotificationSheet user={user} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
