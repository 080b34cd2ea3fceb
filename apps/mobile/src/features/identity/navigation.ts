import { type CodeKind, readCode } from '@baton/domain';
import { router, useLocalSearchParams } from 'expo-router';

/** Closes whatever lies over Today, or opens it when the app was entered by a link. */
export function goToToday(): void {
  router.dismissTo('/');
}

/** The code in the address, or null when it cannot be one of these kinds. */
export function useRouteCode(...kinds: CodeKind[]): string | null {
  const read = readCode(useLocalSearchParams<{ code?: string }>().code ?? '');
  return read && kinds.includes(read.kind) ? read.code : null;
}
