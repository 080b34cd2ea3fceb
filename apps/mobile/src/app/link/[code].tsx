export { LinkScreen as default } from '@/features/identity/LinkScreen';
