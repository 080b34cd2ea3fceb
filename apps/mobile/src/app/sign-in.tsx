export { SignInScreen as default } from '@/features/identity/SignInScreen';
