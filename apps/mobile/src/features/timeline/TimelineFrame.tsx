import IconShare from '@tabler/icons-react-native/IconShare';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/layout';
import { IconButton, IconPill, SegmentedControl } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { useFrameWidth } from './useFrameWidth';
import { useShareRisks } from './useShareRisks';

const SHORT_BELOW = 620;

interface Props {
  view: '/timeline' | '/overview';
  action?: ReactNode;
  children: ReactNode;
}

/** The header and the switch that the timeline and the overview share. */
export function TimelineFrame({ view, action, children }: Props): ReactNode {
  const t = useT();
  const { isWide } = useFrameWidth();
  const { height } = useWindowDimensions();
  const shareRisks = useShareRisks();
  const viewSwitch = (
    <SegmentedControl<Props['view']>
      label={t('timeline.view')}
      options={[
        { value: '/timeline', label: t('timeline.title') },
        { value: '/overview', label: t('timeline.overview') },
      ]}
      value={view}
      onChange={(path) => router.navigate(path)}
    />
  );
  const buttons = (
    <IconPill>
      {action}
      <IconButton icon={IconShare} label={t('timeline.share.action')} onPress={shareRisks} />
    </IconPill>
  );
  const header = {
    title: t('timeline.title'),
    actions: (
      <>
        {buttons}
        {isWide && <View style={styles.switchInHeader}>{viewSwitch}</View>}
      </>
    ),
  };
  // On the smallest phones the switch stands in for the title, which leaves the rows more room.
  const isShort = height < SHORT_BELOW && !isWide;
  return (
    <Screen {...(!isShort && header)} mode="list" wide>
      <View style={styles.content}>
        {isShort && (
          <View style={styles.shortHeader}>
            <View style={styles.fill}>{viewSwitch}</View>
            {buttons}
          </View>
        )}
        {!isShort && !isWide && viewSwitch}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  shortHeader: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  fill: { flex: 1 },
  switchInHeader: { width: sizes.column / 2 },
});
