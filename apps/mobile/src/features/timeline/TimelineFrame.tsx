import IconShare from '@tabler/icons-react-native/IconShare';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout';
import { IconButton, IconPill, SegmentedControl } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { useFrameWidth } from './useFrameWidth';
import { useShareRisks } from './useShareRisks';

interface Props {
  view: '/timeline' | '/overview';
  action?: ReactNode;
  children: ReactNode;
}

/** The header and the switch that the timeline and the overview share. */
export function TimelineFrame({ view, action, children }: Props): ReactNode {
  const t = useT();
  const { isWide } = useFrameWidth();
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
  const actions = (
    <>
      <IconPill>
        {action}
        <IconButton icon={IconShare} label={t('timeline.share.action')} onPress={shareRisks} />
      </IconPill>
      {isWide && <View style={styles.switchInHeader}>{viewSwitch}</View>}
    </>
  );
  return (
    <Screen title={t('timeline.title')} actions={actions} mode="list" tab wide>
      <View style={styles.content}>
        {!isWide && viewSwitch}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  switchInHeader: { width: sizes.column / 2 },
});
