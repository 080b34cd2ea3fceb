import { v4 as randomUuid } from 'uuid';

import { type AppThunk } from './state';

/** The device makes each record's id, so that a record can be used before it is sent. */
export function newId(): AppThunk<string> {
  return (_dispatch, _getState, { randomBytes }) => randomUuid({ random: randomBytes(16) });
}
