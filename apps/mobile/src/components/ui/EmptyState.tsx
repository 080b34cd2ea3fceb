import { type Icon } from '@tabler/icons-react-native';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { type Action } from './action';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  icon?: Icon;
  action?: Action;
}

export function EmptyState({ title, message, icon, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      {icon && <Glyph icon={icon} color="outline" size={40} />}
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="textMuted" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  action: { marginTop: spacing.sm },
});
