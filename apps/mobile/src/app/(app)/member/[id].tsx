export { MemberScreen as default } from '@/features/timeline/overview/MemberScreen';
