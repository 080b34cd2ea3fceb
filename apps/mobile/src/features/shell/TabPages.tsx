import IconBell from '@tabler/icons-react-native/IconBell';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconSun from '@tabler/icons-react-native/IconSun';
import IconTimeline from '@tabler/icons-react-native/IconTimeline';
import { router, Tabs, usePathname } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Dock, DOCK_INSET, DockTab } from '@/components/layout';
import { selectUnreadCount, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { sizes, spacing, useTheme } from '@/theme';

import { Coverable } from './coveredPages';
import { PausedWhileHidden } from './PausedWhileHidden';

const TABS = [
  { key: 'today', icon: IconSun, paths: ['/'] },
  { key: 'timeline', icon: IconTimeline, paths: ['/timeline', '/overview'] },
  { key: 'projects', icon: IconFolder, paths: ['/projects'] },
  { key: 'notifications', icon: IconBell, paths: ['/notifications'] },
] as const;

/** The tabs, with `floating` and the dock over whichever is open. */
export function TabPages({ floating }: { floating: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const bottom = useSafeAreaInsets().bottom + DOCK_INSET + spacing.sm;
  return (
    <View style={styles.fill}>
      <Tabs
        tabBar={() => null}
        screenLayout={({ navigation, children }) => (
          <Coverable>
            <PausedWhileHidden navigation={navigation}>{children}</PausedWhileHidden>
          </Coverable>
        )}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      />
      {/* Keeps list text from showing in the gaps around the dock. */}
      <View
        style={[
          styles.backdrop,
          { height: bottom + sizes.captureField / 2, backgroundColor: colors.page },
        ]}
      />
      <View style={[styles.floating, { bottom }]}>{floating}</View>
      <TabDock />
    </View>
  );
}

function TabDock(): ReactNode {
  const t = useT();
  const pathname = usePathname();
  const search = {
    label: t('common.search'),
    active: pathname === '/search',
    onPress: () => router.navigate('/search'),
  };
  return (
    <Dock search={search}>
      {TABS.map((tab) => (
        <Tab key={tab.key} tab={tab} active={tab.paths.some((path) => path === pathname)} />
      ))}
    </Dock>
  );
}

function Tab({ tab, active }: { tab: (typeof TABS)[number]; active: boolean }): ReactNode {
  const t = useT();
  const badge = useAppSelector((state) =>
    tab.key === 'notifications' ? selectUnreadCount(state) : undefined,
  );
  return (
    <DockTab
      icon={tab.icon}
      label={t(`shell.${tab.key}`)}
      badge={badge}
      active={active}
      onPress={() => router.navigate(tab.paths[0])}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  floating: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
