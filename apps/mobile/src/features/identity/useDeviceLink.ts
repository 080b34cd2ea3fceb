import {
  linkDevice,
  selectCompanies,
  selectUnsentCount,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';
import { type Attempt, useAttempt } from '@/lib/useAttempt';

import { goToToday } from './navigation';

interface DeviceLink extends Omit<Attempt, 'run'> {
  link: (code: string) => void;
  /** What the present account would lose by the switch; empty when nothing. */
  warning: string;
}

export function useDeviceLink(): DeviceLink {
  const t = useT();
  const dispatch = useAppDispatch();
  const name = useAppSelector(selectUser)?.displayName ?? '';
  const hasCompany = useAppSelector(selectCompanies).length > 0;
  const count = useAppSelector(selectUnsentCount);
  const { run, ...progress } = useAttempt();
  const losses = [
    hasCompany && t('identity.linkLeaves', { name }),
    count > 0 && t('identity.linkUnsent', { count }),
  ];
  return {
    ...progress,
    warning: losses.filter(Boolean).join(' '),
    link: (code) => run(() => dispatch(linkDevice(code)).then(goToToday)),
  };
}
