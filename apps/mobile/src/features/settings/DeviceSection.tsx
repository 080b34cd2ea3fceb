import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { type ReactNode } from 'react';

import {
  Group,
  IconButton,
  ListRow,
  Loading,
  Sheet,
  useConfirm,
  useErrorToast,
} from '@/components/ui';
import { selectDeviceId, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import {
  useCreateDeviceLinkMutation,
  useDevicesQuery,
  useRemoveDeviceMutation,
} from './accountApi';
import { SecretCode } from './SecretCode';

export function DeviceSection(): ReactNode {
  const t = useT();
  const format = useFormat();
  const toastError = useErrorToast();
  const confirm = useConfirm();
  const ownId = useAppSelector(selectDeviceId);
  const { data: devices, isLoading, isError, refetch } = useDevicesQuery(undefined);
  const [removeDevice] = useRemoveDeviceMutation();
  const [createLink, link] = useCreateDeviceLinkMutation();

  async function add(): Promise<void> {
    const { error } = await createLink(undefined);
    if (error) toastError(error);
  }

  function closeLink(): void {
    link.reset();
    void refetch();
  }

  async function remove(id: string, name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.removeDeviceQuestion', { name }),
      message: t('settings.removeDeviceText'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await removeDevice(id);
    if (error) toastError(error);
    await refetch();
  }

  return (
    <>
      <Group caption={t('settings.devices')}>
        {isLoading && <Loading />}
        {isError && (
          <ListRow
            icon={IconRefresh}
            label={t('common.retry')}
            subtitle={t('settings.devicesUnavailable')}
            onPress={refetch}
          />
        )}
        {devices?.map(({ id, name: givenName, lastSeenAt }) => {
          const name = givenName ?? t('settings.unnamedDevice');
          return (
            <ListRow
              key={id}
              icon={IconDeviceMobile}
              label={name}
              subtitle={
                id === ownId
                  ? t('settings.thisDevice')
                  : t('settings.lastSeen', { date: format.date(lastSeenAt) })
              }
              trailing={
                id !== ownId && (
                  <IconButton
                    icon={IconTrash}
                    label={t('settings.removeDevice', { name })}
                    onPress={() => remove(id, name)}
                  />
                )
              }
            />
          );
        })}
        <ListRow
          icon={IconPlus}
          label={t('settings.addDevice')}
          disabled={link.isLoading}
          onPress={add}
        />
      </Group>
      {link.data && (
        <Sheet title={t('settings.addDevice')} onClose={closeLink}>
          <SecretCode
            code={link.data.code}
            url={link.data.url}
            explanation={t('settings.addDeviceText')}
          />
        </Sheet>
      )}
    </>
  );
}
