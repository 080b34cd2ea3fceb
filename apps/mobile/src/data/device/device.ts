import { type AppThunk } from '../state';
import { clockRead, deviceRead, valueRemembered, wokenUp } from './deviceSlice';

export function readClock(): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(clockRead({ now: services.now(), timeZone: services.timeZone() }));
  };
}

export function readDevice(): AppThunk {
  return (dispatch, _getState, { settingsStorage, languageTags }) => {
    const stored = settingsStorage
      .keys()
      .map((key): [string, unknown] => [key, JSON.parse(settingsStorage.get(key) ?? 'null')]);
    dispatch(deviceRead({ languageTags: languageTags(), remembered: Object.fromEntries(stored) }));
    dispatch(readClock());
  };
}

export function preferenceKey(name: string): string {
  return `preference/${name}`;
}

export function draftKey(userId: string | undefined, name = ''): string {
  return `draft/${userId}/${name}`;
}

/** Keeps a value across restarts; `undefined` forgets it. */
export function remember(key: string, value: unknown): AppThunk {
  return (dispatch, _getState, { settingsStorage }) => {
    if (value === undefined) settingsStorage.remove(key);
    else settingsStorage.set(key, JSON.stringify(value));
    dispatch(valueRemembered({ key, value }));
  };
}

/** Reads the clock, sends what waits and catches up: on pull to refresh, foreground or network. */
export function refresh(): AppThunk {
  return (dispatch) => {
    dispatch(readClock());
    dispatch(wokenUp());
  };
}
