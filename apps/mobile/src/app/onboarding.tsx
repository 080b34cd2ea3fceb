import { type ReactNode } from 'react';

import { OnboardingScreen } from '@/features/identity/OnboardingScreen';
import { AccountExits } from '@/features/settings/AccountExits';
import { FormerCompanies } from '@/features/sync/FormerCompanies';

export default function Onboarding(): ReactNode {
  return <OnboardingScreen exits={<AccountExits />} removals={<FormerCompanies />} />;
}
