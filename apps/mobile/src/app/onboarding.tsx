export { OnboardingScreen as default } from '@/features/identity/OnboardingScreen';
