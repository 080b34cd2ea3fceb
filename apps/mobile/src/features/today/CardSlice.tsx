import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMemberName } from '@/components/task';
import { Avatar, Chip, Glyph, Tappable, Text } from '@/components/ui';
import { selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { CardBottom, CardTop } from './CardEnds';
import { type Fold, type ListItem, type SectionName } from './listItems';
import { type Act } from './rowActions';
import { LEADING_SIZE, ROW_INDENT } from './rows/metrics';
import { TaskRow } from './rows/TaskRow';

export interface SliceHandlers {
  onFold: (section: SectionName, fold: Fold) => void;
  onAct: Act;
  onMoveOverdue: () => void;
}

export function CardSlice({
  item,
  onFold,
  onAct,
  onMoveOverdue,
}: SliceHandlers & { item: ListItem }): ReactNode {
  const t = useT();
  const { section } = item;
  switch (item.kind) {
    case 'top':
      return (
        <CardTop>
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
        </CardTop>
      );
    case 'empty':
      return (
        <Text variant="detail" color="textMuted" style={styles.line}>
          {t(`today.empty.${item.section}`)}
        </Text>
      );
    case 'horizon':
      return (
        <Text variant="caption" color="textMuted" style={[styles.indented, styles.heading]}>
          {t(`today.horizons.${item.horizon}`)}
        </Text>
      );
    case 'person':
      return <PersonHeading personId={item.personId} count={item.count} />;
    case 'task':
      return <TaskRow section={section} task={item.task} request={item.request} onAct={onAct} />;
    case 'more':
      return (
        <Tappable
          onPress={() => onFold(section, item.hidden > 0 ? 'full' : 'short')}
          style={styles.indented}
        >
          <Text variant="chip" color="textMuted">
            {item.hidden > 0 ? t('today.more', { count: item.hidden }) : t('today.fewer')}
          </Text>
        </Tappable>
      );
    case 'moveOverdue':
      return (
        <View style={[styles.indented, styles.start]}>
          <Chip
            icon={IconCalendar}
            label={t('today.actions.moveOverdue')}
            onPress={onMoveOverdue}
          />
        </View>
      );
    case 'bottom':
      return <CardBottom />;
  }
}

function PersonHeading({ personId, count }: { personId: string; count: number }): ReactNode {
  const t = useT();
  const name = useMemberName()(personId);
  const isMe = useAppSelector((state) => selectMe(state).userId === personId);
  return (
    <View style={[styles.line, styles.heading]}>
      <Avatar name={name} id={personId} size={LEADING_SIZE} />
      <Text variant="chip" numberOfLines={1} style={styles.name}>
        {isMe ? t('today.onHold') : name}
      </Text>
      <Text variant="detail" color="textMuted" tabular>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { paddingTop: spacing.md, paddingRight: spacing.md },
  heading: { paddingTop: spacing.sm },
  indented: { justifyContent: 'center', paddingLeft: ROW_INDENT },
  name: { flexShrink: 1, marginLeft: spacing.xs },
  start: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
