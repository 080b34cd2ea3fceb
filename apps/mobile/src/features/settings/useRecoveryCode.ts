import { useToast } from '@/components/ui';
import { refreshAccount, useAppDispatch } from '@/data';
import { errorKey, useT } from '@/i18n';

import { useCreateRecoveryCodeMutation } from './accountApi';

interface RecoveryCodeState {
  /** Held only while it is shown; the server cannot tell it again. */
  code: string | undefined;
  isBusy: boolean;
  make: () => Promise<void>;
  hide: () => void;
}

export function useRecoveryCode(): RecoveryCodeState {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [create, { data, isLoading, reset }] = useCreateRecoveryCodeMutation();
  return {
    code: data?.code,
    isBusy: isLoading,
    hide: reset,
    async make() {
      const { error } = await create(undefined);
      if (error) toast({ message: t(errorKey(error)), tone: 'danger' });
      // If this fails, the next sync learns that the account has a code.
      else await Promise.allSettled([dispatch(refreshAccount())]);
    },
  };
}
