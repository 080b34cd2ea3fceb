import { type ReactNode } from 'react';

import { OnboardingScreen } from '@/features/identity/OnboardingScreen';
import { AccountExits } from '@/features/settings/AccountExits';

export default function Onboarding(): ReactNode {
  return <OnboardingScreen exits={<AccountExits />} />;
}
