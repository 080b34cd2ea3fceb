import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout';
import { Mark, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface Props {
  title: string;
  text?: string;
  /** Keeps the top still when the content changes its height. */
  fromTop?: boolean;
  children?: ReactNode;
  /** Buttons, within a thumb's reach at the bottom. */
  actions?: ReactNode;
}

/** The frame of every screen that comes before a company. */
export function WelcomePage({ title, text, fromTop, children, actions }: Props): ReactNode {
  return (
    <Screen>
      <View style={[styles.body, fromTop && styles.fromTop]}>
        <View style={styles.intro}>
          <Mark />
          <Text role="heading" variant="pageTitle" centered>
            {title}
          </Text>
          {text ? (
            <Text color="textMuted" centered>
              {text}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.xl },
  fromTop: { justifyContent: 'flex-start', paddingTop: 2 * spacing.xxl },
  intro: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm },
});
