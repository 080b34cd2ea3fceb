import { useErrorToast } from '@/components/ui';
import { refreshAccount, useAppDispatch } from '@/data';

import { useCreateRecoveryCodeMutation } from './accountApi';

interface RecoveryCodeState {
  /** Held only while it is shown; the server cannot tell it again. */
  code: string | undefined;
  isBusy: boolean;
  make: () => Promise<void>;
  hide: () => void;
}

export function useRecoveryCode(): RecoveryCodeState {
  const toastError = useErrorToast();
  const dispatch = useAppDispatch();
  const [create, { data, isLoading, reset }] = useCreateRecoveryCodeMutation();
  return {
    code: data?.code,
    isBusy: isLoading,
    hide: reset,
    async make() {
      const { error } = await create(undefined);
      if (error) toastError(error);
      // If this fails, the next sync learns that the account has a code.
      else await Promise.allSettled([dispatch(refreshAccount())]);
    },
  };
}
