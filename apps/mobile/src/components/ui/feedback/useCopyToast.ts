import { useT } from '@/i18n';
import { type ShareOutcome } from '@/native/share';

import { useToast } from './contexts';

/** Says whether text reached the clipboard. A share sheet speaks for itself. */
export function useCopyToast(): (outcome: ShareOutcome) => void {
  const t = useT();
  const toast = useToast();
  return (outcome) => {
    if (outcome === 'copied') toast({ message: t('settings.copied'), tone: 'success' });
    if (outcome === 'failed') toast({ message: t('settings.copyFailed'), tone: 'danger' });
  };
}
