import { ERROR_STATUS, type ErrorCode, type Task } from '@baton/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { refresh } from './device/device';
import { connectionChanged } from './device/deviceSlice';
import { sessionEnded } from './session/sessionSlice';
import { type AppThunk } from './state';

const TIMEOUT_MS = 10_000;

export type FailureCode = ErrorCode | 'offline';

export interface Failure {
  code: FailureCode;
  /** The stored task, when an edit met a newer one. */
  task?: Task;
}

function authorizationOf(token: string | undefined): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** A refusal arrives in the form that the answer was asked for, so a download's comes as bytes. */
function bodyOf({ config, data }: AxiosResponse): Failure | undefined {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) throw error;
  const body = error.response && bodyOf(error.response);
  // An answer without one of our codes came from a proxy or a captive portal, not the server.
  return body?.code && body.code in ERROR_STATUS ? body : { code: 'offline' };
}

/** Tells what a call is expected to reject with from a fault in the app or the device. */
export function isFailure(error: unknown): error is Failure {
  const code = (error as Partial<Failure> | null)?.code;
  return code !== undefined && (code === 'offline' || code in ERROR_STATUS);
}

export function failureCodeOf(error: unknown): FailureCode {
  return (error as Partial<Failure> | null)?.code ?? 'server_error';
}

/** The address and credentials for a request that the system makes for the app. */
export function addressOnServer(
  path: string,
): AppThunk<{ url: string; headers: Record<string, string> }> {
  return (_dispatch, getState, { serverUrl }) => ({
    url: axios.getUri({ baseURL: serverUrl, url: path }),
    headers: authorizationOf(getState().session.current?.token),
  });
}

/** Calls the server as the signed-in person, and rejects with a `Failure`. */
export function callServer<Answer>(
  request: AxiosRequestConfig,
): AppThunk<Promise<AxiosResponse<Answer>>> {
  return async (dispatch, getState, { serverUrl }) => {
    const token = getState().session.current?.token;
    try {
      const response = await axios.request<Answer>({
        baseURL: serverUrl,
        timeout: TIMEOUT_MS,
        ...request,
        headers: { ...authorizationOf(token), ...request.headers },
      });
      dispatch(connectionChanged(true));
      return response;
    } catch (error) {
      const failure = toFailure(error);
      if (!request.signal?.aborted) dispatch(connectionChanged(failure.code !== 'offline'));
      const isCurrentToken = token && token === getState().session.current?.token;
      if (failure.code === 'unauthenticated' && isCurrentToken) dispatch(sessionEnded());
      // Every screen should know of the expiry now, not when its event arrives.
      if (failure.code === 'subscription_required') dispatch(refresh());
      throw failure;
    }
  };
}
