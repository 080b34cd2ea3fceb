import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconUser from '@tabler/icons-react-native/IconUser';
import { Redirect } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Glyph, Text } from '@/components/ui';
import { selectCompanyId, selectUser, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { SignInButton } from './SignInButton';
import { WelcomePage } from './WelcomePage';

export function SignInScreen(): ReactNode {
  const t = useT();
  const user = useAppSelector(selectUser);
  const companyId = useAppSelector(selectCompanyId);
  if (user) return <Redirect href={companyId ? '/' : '/onboarding'} />;
  return (
    <WelcomePage
      title={t('identity.headline')}
      text={t('identity.pitch')}
      actions={<SignInButton />}
    >
      <Card style={styles.example}>
        <Text color="textMuted" centered>
          {t('identity.exampleSentence')}
        </Text>
        <Glyph icon={IconArrowDown} color="outline" />
        <Text variant="heading" centered>
          {t('identity.exampleTitle')}
        </Text>
        <View style={styles.chips}>
          <Chip icon={IconUser} label={t('identity.exampleAssignee')} />
          <Chip icon={IconCalendar} tone="success" label={t('identity.exampleDue')} />
          <Chip icon={IconFlag} tone="danger" label={t('identity.examplePriority')} />
        </View>
      </Card>
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  example: { alignItems: 'center', padding: spacing.xl },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
