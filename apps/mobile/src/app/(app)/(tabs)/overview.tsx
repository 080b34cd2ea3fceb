export { OverviewScreen as default } from '@/features/timeline/overview/OverviewScreen';
