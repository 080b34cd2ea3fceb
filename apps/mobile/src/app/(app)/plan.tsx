export { DayPlanScreen as default } from '@/features/dayPlan/DayPlanScreen';
