import { type Icon } from '@tabler/icons-react-native';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme';

import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  icon?: Icon;
  leading?: ReactNode;
  /** Sits beside the pressable part, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of several, ticked when true. */
  selected?: boolean;
  destructive?: boolean;
  /** Crosses the label out, for something that is over. */
  struck?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ListRow(props: Props): ReactNode {
  const {
    label,
    subtitle,
    value,
    valueColor = 'textMuted',
    icon,
    leading,
    trailing,
    onPress,
    selected,
    destructive,
    struck,
    disabled,
    testID,
  } = props;
  const isOption = selected !== undefined;
  const content = (
    <>
      {icon ? <Glyph icon={icon} color={destructive ? 'danger' : 'textMuted'} /> : leading}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={destructive ? 'danger' : struck ? 'textMuted' : 'text'}
          style={struck && styles.struck}
        >
          {label}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color={valueColor} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {selected && <Glyph icon={IconCheck} />}
      {onPress && !isOption && !destructive && !trailing && (
        <Glyph icon={IconChevronRight} color="outline" size={sizes.iconSmall} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          role={isOption ? 'radio' : 'button'}
          aria-checked={selected}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
          testID={testID}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main} testID={testID}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
