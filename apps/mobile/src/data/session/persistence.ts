import { remember } from '../device/device';
import { type AppThunk } from '../state';
import { type Account, sessionEnded, sessionStarted } from './sessionSlice';

const TOKEN = 'sessionToken';
const ACCOUNT = 'account';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secrets }) => {
    const token = await secrets.get(TOKEN);
    const account = getState().device.remembered[ACCOUNT] as Omit<Account, 'token'> | undefined;
    dispatch(token && account ? sessionStarted({ ...account, token }) : sessionEnded());
  };
}

export function storeSession(
  account: Account | null,
  previous: Account | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets }) => {
    if (account) {
      const { token, ...rest } = account;
      dispatch(remember(ACCOUNT, rest));
      if (token !== previous?.token) await secrets.set(TOKEN, token);
    } else if (previous?.token === (await secrets.get(TOKEN))) {
      // Otherwise another tab has signed in since, and the stored session is not this one.
      dispatch(remember(ACCOUNT, undefined));
      await secrets.remove(TOKEN);
    }
  };
}
