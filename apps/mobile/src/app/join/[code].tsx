export { JoinScreen as default } from '@/features/identity/JoinScreen';
