export { PeopleScreen as default } from '@/features/timeline/overview/PeopleScreen';
