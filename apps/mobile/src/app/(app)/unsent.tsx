export { UnsentScreen as default } from '@/features/sync/UnsentScreen';
