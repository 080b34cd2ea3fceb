import { router } from 'expo-router';

import { type CountKind, type Scope } from './counts';

export function openCounted(kind: CountKind, scope: Scope = {}): void {
  router.push({ pathname: '/tasks', params: { kind, ...scope } });
}

export function openHours(userId?: string): void {
  router.push({ pathname: '/hours', params: userId ? { userId } : {} });
}

export function openMember(userId: string): void {
  router.push(`/member/${userId}`);
}
