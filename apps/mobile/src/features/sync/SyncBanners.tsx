import { toInstant } from '@baton/domain';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { router, usePathname } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui';
import {
  type AppState,
  selectFormerCompanies,
  selectIsOnline,
  selectIsRefusedAsExpired,
  selectNow,
  selectReplacedTexts,
  selectUpdatedElsewhereTitle,
  selectWaitingEntries,
  updatedElsewhere,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';
import { sizes, spacing, useTheme } from '@/theme';

import { RemovalNotice } from './FormerCompanies';
import { ReplacedTextNotice } from './ReplacedTextNotice';
import { selectEntriesToReview } from './selectors';

const USUAL_WAIT_MS = 15_000;

/** Zero while writes leave as fast as they should, so the banner does not flash on each tap. */
function selectHeldUpCount(state: AppState): number {
  const waiting = selectWaitingEntries(state);
  const isSlow = waiting[0] && waiting[0].madeAt < toInstant(selectNow(state) - USUAL_WAIT_MS);
  return isSlow || !selectIsOnline(state) ? waiting.length : 0;
}

/** Says above every screen when the device is offline, behind, refused or overtaken. */
export function SyncBanners({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  // The list of unsent changes needs no banner to count them.
  const isReviewing = usePathname() === '/unsent';
  const count = useAppSelector((state) => (isReviewing ? 0 : selectHeldUpCount(state)));
  const refusedCount = useAppSelector((state) =>
    isReviewing ? 0 : selectEntriesToReview(state).length,
  );
  const needsSubscription = useAppSelector(selectIsRefusedAsExpired);
  const formerCompanies = useAppSelector(selectFormerCompanies);
  const removals = isReviewing ? [] : formerCompanies;
  const title = useAppSelector(selectUpdatedElsewhereTitle);
  const [replaced] = useAppSelector(selectReplacedTexts);
  const review = { label: t('sync.review'), onPress: () => router.push('/unsent') };
  const refused = t('sync.refused', { count: refusedCount });
  const hasBanner =
    !isOnline ||
    count > 0 ||
    refusedCount > 0 ||
    removals.length > 0 ||
    title !== null ||
    replaced !== undefined;

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {hasBanner && (
        <View style={[styles.banners, { paddingTop: insets.top + spacing.sm }]}>
          {count > 0 ? (
            <Notice
              icon={IconCloudOff}
              message={t(isOnline ? 'sync.unsent' : 'sync.offlineWithUnsent', { count })}
              action={review}
            />
          ) : (
            !isOnline && <Notice icon={IconCloudOff} message={t('sync.offline')} />
          )}
          {refusedCount > 0 && (
            <Notice
              tone="danger"
              icon={IconAlertTriangle}
              message={
                needsSubscription ? `${refused} ${t('errors.subscription_required')}` : refused
              }
              action={review}
            />
          )}
          {removals.map((company) => (
            <RemovalNotice key={company.id} company={company} review={review} />
          ))}
          {replaced && <ReplacedTextNotice title={replaced.taskTitle} />}
          {title !== null && title !== replaced?.taskTitle && (
            <Notice
              tone="warning"
              message={t('sync.updatedElsewhere', { title })}
              onDismiss={() => dispatch(updatedElsewhere(null))}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banners: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
