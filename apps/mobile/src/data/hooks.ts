import { useDispatch, useSelector, useStore } from 'react-redux';

import { draftKey, preferenceKey, remember } from './device/device';
import { type AppState } from './state';
import { type AppDispatch, type AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

function useRemembered<Value>(key: string): [Value | undefined, (value?: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.device.remembered[key]) as Value | undefined;
  return [value, (next) => dispatch(remember(key, next))];
}

/** A choice that this device remembers. */
export function usePreference<Value>(
  key: string,
  fallback: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useRemembered<Value>(preferenceKey(key));
  return [value ?? fallback, setValue];
}

export function selectDraft({ device, session }: AppState, key: string): string {
  return (device.remembered[draftKey(session.current?.user.id, key)] as string | undefined) ?? '';
}

/** Half-typed text: on disk after each key, and shown only to the person who typed it. */
export function useDraft(key: string): [string, (text: string) => void] {
  const userId = useAppSelector((state) => state.session.current?.user.id);
  const [text, setText] = useRemembered<string>(draftKey(userId, key));
  return [text ?? '', (next) => setText(next || undefined)];
}
