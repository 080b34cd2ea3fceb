import { type Day } from '@baton/domain';
import { router } from 'expo-router';

import { type CountKind } from './counts';
import { type Scope } from './people';

export function openCounted(kind: CountKind, { userId, projectId }: Scope = {}): void {
  const params = { kind, ...(userId && { userId }), ...(projectId && { projectId }) };
  router.push({ pathname: '/tasks', params });
}

/** The week's time entries, or one day's. */
export function openHours(userId?: string, day?: Day): void {
  router.push({ pathname: '/hours', params: { ...(userId && { userId }), ...(day && { day }) } });
}

export function openMember(userId: string): void {
  router.push(`/member/${userId}`);
}
