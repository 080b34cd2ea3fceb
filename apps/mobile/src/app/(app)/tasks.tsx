export { CountedScreen as default } from '@/features/timeline/overview/CountedScreen';
