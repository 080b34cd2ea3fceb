import { errorKey, useT } from '@/i18n';

import { useToast } from './contexts';

/** Says why an action failed. */
export function useErrorToast(): (error: unknown) => void {
  const t = useT();
  const toast = useToast();
  return (error) => toast({ message: t(errorKey(error)), tone: 'danger' });
}
