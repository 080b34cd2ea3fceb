import { LIMITS } from '@baton/domain';
import { expect, test } from 'vitest';

import { fileSizeOf } from './fileSize';

test.each([
  [0, 0, 'bytes'],
  [999, 999, 'bytes'],
  [1000, 1, 'kilobytes'],
  [2048, 2, 'kilobytes'],
  [1024 ** 2, 1, 'megabytes'],
  [LIMITS.attachmentBytes, 25, 'megabytes'],
])('%i bytes read as %d %s', (bytes, size, unit) => {
  expect(fileSizeOf(bytes)).toEqual({ size, unit });
});
