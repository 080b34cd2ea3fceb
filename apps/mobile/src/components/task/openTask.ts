import { router } from 'expo-router';

export function openTask(taskId: string): void {
  router.push(`/task/${taskId}`);
}
