import { type OlderTasksPage, type TaskStatus } from '@baton/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Text } from '@/components/ui';
import { type AppThunk, callServer, recordsFetched, selectTasks, useAppDispatch } from '@/data';
import { errorKey, useT } from '@/i18n';
import { useAttempt } from '@/lib/useAttempt';
import { spacing } from '@/theme';

interface Props {
  projectId: string;
  status: TaskStatus;
}
type Cursor = OlderTasksPage['cursor'] | undefined;

/** Reads on past the pages that an earlier visit has cached, so that each tap shows something. */
function cacheNextPage(list: Props, cursor: Cursor): AppThunk<Promise<Cursor>> {
  return async (dispatch, getState) => {
    const url = `/projects/${list.projectId}/older-tasks`;
    const params = { status: list.status, cursor };
    const { data: page } = await dispatch(callServer<OlderTasksPage>({ url, params }));
    const isKnown = page.tasks.every(({ id }) => selectTasks(getState()).has(id));
    if (isKnown && page.cursor) return dispatch(cacheNextPage(list, page.cursor));
    dispatch(recordsFetched({ tasks: page.tasks }));
    return page.cursor;
  };
}

/** Ends a list of closed tasks, of which the device holds only the recent ones at first. */
export function OlderTasks(list: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [cursor, setCursor] = useState<Cursor>();
  const { run, isBusy, failure } = useAttempt();
  return (
    <View style={styles.footer}>
      {failure ? <Notice tone="danger" message={t(errorKey(failure))} /> : null}
      {cursor === null ? (
        <Text role="status" variant="detail" color="textMuted" centered>
          {t('projects.noOlder')}
        </Text>
      ) : (
        <Button
          label={t('projects.showOlder')}
          variant="secondary"
          busy={isBusy}
          onPress={() => run(() => dispatch(cacheNextPage(list, cursor)).then(setCursor))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingTop: spacing.lg } });
