import { type Icon } from '@tabler/icons-react-native';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph, IconButton, Tappable, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { haptics } from '@/native/haptics';
import { floatingShadow, radii, sizes, spacing, useTheme } from '@/theme';

import { useIsCramped } from './useIsCramped';

const LARGEST_BADGE = 99;

interface Destination {
  label: string;
  active: boolean;
  onPress: () => void;
}

interface TabProps extends Destination {
  icon: Icon;
  badge?: number;
}

/** Floats over the bottom of its parent, and holds DockTabs. */
export function Dock({
  search,
  children,
}: {
  search: Destination;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const raised = { ...floatingShadow, backgroundColor: colors.raised };
  return (
    <View style={[styles.lane, { bottom: bottom + spacing.md }]}>
      <View style={styles.dock}>
        <View role="tablist" style={[styles.capsule, raised]}>
          {children}
        </View>
        <IconButton
          icon={IconSearch}
          label={search.label}
          variant={search.active ? 'accent' : 'plain'}
          onPress={search.onPress}
          style={[!isCramped && styles.search, !search.active && raised]}
        />
      </View>
    </View>
  );
}

export function DockTab({ label, icon, badge, active, onPress }: TabProps): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const ink = active ? 'text' : 'textMuted';
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={badge ? t('common.withCount', { label, count: badge }) : label}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={styles.tab}
    >
      <View
        style={[
          styles.well,
          isCramped && styles.smallWell,
          active && { backgroundColor: colors.fill },
        ]}
      >
        <Glyph icon={icon} color={ink} />
        {badge ? (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <Text variant="tab" color="onAccent" centered allowFontScaling={false}>
              {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="tab" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  dock: {
    width: '100%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  capsule: {
    flex: 1,
    height: sizes.dock,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  well: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  smallWell: { width: sizes.touch },
  badge: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    minWidth: 16,
    paddingVertical: 1.5,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  search: { width: sizes.dock, height: sizes.dock },
});
