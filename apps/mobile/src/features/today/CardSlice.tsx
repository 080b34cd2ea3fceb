import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMemberName } from '@/components/task';
import { Avatar, Glyph, Tappable, Text } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { radii, spacing, useTheme } from '@/theme';

import { type OpenSheet } from './ActionSheets';
import { type Fold, type Heading, type ListItem, type SectionName } from './listItems';
import { LEADING_SIZE, ROW_INDENT } from './rows/metrics';
import { TaskRow } from './rows/TaskRow';

interface Props {
  item: ListItem;
  onFold: (section: SectionName, fold: Fold) => void;
  onSheet: (sheet: OpenSheet) => void;
}

export function CardSlice(props: Props): ReactNode {
  const { colors } = useTheme();
  const { kind } = props.item;
  return (
    <View
      style={[
        { backgroundColor: colors.card },
        kind === 'top' && styles.top,
        kind === 'bottom' && styles.bottom,
      ]}
    >
      <SliceContent {...props} />
    </View>
  );
}

function SliceContent({ item, onFold, onSheet }: Props): ReactNode {
  const t = useT();
  const { section } = item;
  switch (item.kind) {
    case 'top':
      return (
        <Tappable
          aria-expanded={item.isOpen}
          onPress={() => onFold(section, item.isOpen ? 'closed' : 'short')}
          style={[styles.line, styles.title]}
        >
          <Text variant="section" color="textMuted" style={styles.fill}>
            {t(`today.sections.${section}`)}
          </Text>
          <Text variant="chip" color="textMuted" tabular>
            {item.count}
          </Text>
          <Glyph icon={item.isOpen ? IconChevronUp : IconChevronDown} color="textMuted" />
        </Tappable>
      );
    case 'empty':
      return (
        <Text variant="detail" color="textMuted" style={styles.line}>
          {t(`today.empty.${item.section}`)}
        </Text>
      );
    case 'heading':
      return <RunHeading heading={item.heading} count={item.count} />;
    case 'task':
      return (
        <TaskRow section={section} task={item.task} request={item.request} onSheet={onSheet} />
      );
    case 'more':
      return (
        <LineButton
          label={item.hidden > 0 ? t('today.more', { count: item.hidden }) : t('today.fewer')}
          onPress={() => onFold(section, item.hidden > 0 ? 'full' : 'short')}
        />
      );
    case 'moveOverdue':
      return (
        <LineButton
          label={t('today.actions.moveOverdue')}
          onPress={() => onSheet({ name: 'moveOverdue' })}
        />
      );
    case 'bottom':
      return null;
  }
}

function RunHeading({ heading, count }: { heading: Heading; count: number }): ReactNode {
  const t = useT();
  const nameOf = useMemberName();
  const me = useAppSelector(selectMe);
  if ('horizon' in heading) {
    return (
      <Text variant="caption" color="textMuted" style={[styles.line, styles.heading]}>
        {t(`today.horizons.${heading.horizon}`)}
      </Text>
    );
  }
  const name = nameOf(heading.personId);
  return (
    <View style={[styles.line, styles.heading]}>
      <Avatar name={name} id={heading.personId} size={LEADING_SIZE} />
      <Text variant="chip" numberOfLines={1} style={styles.name}>
        {heading.personId === me.userId ? t('today.onHold') : name}
      </Text>
      <Text variant="detail" color="textMuted" tabular>
        {count}
      </Text>
    </View>
  );
}

function LineButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.lineButton}>
      <Text variant="chip" color="textMuted">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: spacing.sm, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    height: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { paddingTop: spacing.md },
  heading: { paddingTop: spacing.xs, gap: spacing.md },
  name: { flexShrink: 1 },
  fill: { flex: 1 },
  lineButton: { justifyContent: 'center', paddingLeft: ROW_INDENT },
});
