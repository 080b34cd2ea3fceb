import { type Company, pickLanguage, type Session, type User } from '@baton/domain';

import { draftKey, remember } from '../device/device';
import { callServer } from '../http';
import { keepingUnchanged } from '../keepingUnchanged';
import { outboxKey } from '../outbox/outbox';
import { type DeviceServices } from '../services';
import { type AppThunk } from '../state';
import { companiesReceived, sessionEnded, sessionStarted, userReceived } from './sessionSlice';

const DEVICE_KEY = 'deviceKey';

// Hexadecimal digits are all valid base64url, and need no encoder.
function newDeviceKey({ randomBytes }: DeviceServices): string {
  return Array.from(randomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function openSession(url: string, deviceKey: string, code?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const data = {
      deviceKey,
      code,
      deviceName: services.deviceName,
      language: pickLanguage(...services.languageTags()),
      timeZone: services.timeZone(),
    };
    const session = (await dispatch(callServer<Session>({ method: 'POST', url, data }))).data;
    await services.secrets.set(DEVICE_KEY, deviceKey);
    const headers = { authorization: `Bearer ${session.token}` };
    const companies = (await dispatch(callServer<Company[]>({ url: '/companies', headers }))).data;
    dispatch(sessionStarted({ ...session, companies, companyId: companies[0]?.id ?? null }));
  };
}

export function signIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const deviceKey = (await services.secrets.get(DEVICE_KEY)) ?? newDeviceKey(services);
    await dispatch(openSession('/auth/session', deviceKey));
  };
}

/** Also after a sign-out that kept the account, and after a session has expired. */
export function holdsDeviceKey(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { secrets }) => (await secrets.get(DEVICE_KEY)) !== null;
}

/** Signs in to the account that a device or recovery code belongs to. */
export function linkDevice(code: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) =>
    dispatch(openSession('/auth/link', newDeviceKey(services), code));
}

export function signOut({ forgetDevice }: { forgetDevice: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets }) => {
    const request = { method: 'DELETE', url: '/auth/session', params: { forgetDevice } };
    // Signing out must work offline too; the token is then erased here and expires there.
    await Promise.allSettled([dispatch(callServer(request))]);
    if (forgetDevice) await secrets.remove(DEVICE_KEY);
    dispatch(sessionEnded());
  };
}

/** After the account is deleted: nothing the person typed stays on this device. */
export function eraseAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { settingsStorage, outboxStorage }) => {
    await dispatch(signOut({ forgetDevice: true }));
    for (const key of settingsStorage.keys()) {
      if (key.startsWith(draftKey(userId))) dispatch(remember(key, undefined));
    }
    for (const key of outboxStorage.keys()) {
      if (key.startsWith(outboxKey(userId))) outboxStorage.remove(key);
    }
  };
}

export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const before = getState().session.current;
    const [user, companies] = await Promise.all([
      dispatch(callServer<User>({ url: '/me' })),
      dispatch(callServer<Company[]>({ url: '/companies' })),
    ]);
    // Whatever changed the account meanwhile is newer than these answers.
    if (getState().session.current !== before) return;
    dispatch(userReceived(keepingUnchanged(before?.user, user.data)));
    dispatch(companiesReceived(keepingUnchanged(before?.companies, companies.data)));
  };
}
