import { v5 as nameBasedUuid } from 'uuid';

import { type Day } from './time/days';

const NAMESPACE = '6f1c3c52-8a0e-4f5b-9d47-2b7f6a1e90c4';

/** The same id wherever it is computed, so a record that must exist once cannot be doubled. */
export function derivedId(...parts: string[]): string {
  return nameBasedUuid(parts.join('/'), NAMESPACE);
}

export function successorIdOf(taskId: string): string {
  return derivedId('successor', taskId);
}

export function dayPlanIdOf(companyId: string, userId: string, date: Day): string {
  return derivedId('day-plan', companyId, userId, date);
}
