import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

/** `next`, with each part that equals the same part of `previous` being that very object. */
export function keepingUnchanged<Value>(previous: Value | undefined, next: Value): Value {
  return copyWithStructuralSharing(previous, next);
}
