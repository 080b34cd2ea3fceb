import { type Device, type DeviceLink, type RecoveryCode } from '@baton/domain';

import { api } from '@/data';

export const {
  useDevicesQuery,
  useRemoveDeviceMutation,
  useCreateDeviceLinkMutation,
  useCreateRecoveryCodeMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    devices: build.query<Device[], undefined>({
      query: () => ({ url: '/me/devices' }),
      // The next person to sign in here must not see them.
      keepUnusedDataFor: 0,
    }),
    removeDevice: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/me/devices/${id}` }),
    }),
    createDeviceLink: build.mutation<DeviceLink, undefined>({
      query: () => ({ method: 'POST', url: '/me/device-links', data: {} }),
    }),
    createRecoveryCode: build.mutation<RecoveryCode, undefined>({
      query: () => ({ method: 'POST', url: '/me/recovery-code', data: {} }),
    }),
    deleteAccount: build.mutation<unknown, undefined>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});
