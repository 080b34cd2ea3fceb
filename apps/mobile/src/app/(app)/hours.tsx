export { HoursScreen as default } from '@/features/timeline/overview/HoursScreen';
