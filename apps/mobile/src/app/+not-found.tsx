export { NotFoundScreen as default } from '@/features/identity/NotFoundScreen';
