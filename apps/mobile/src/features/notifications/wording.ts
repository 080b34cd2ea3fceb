import { type Notification } from '@baton/domain';

import { type TranslationKey } from '@/i18n';

export function headlineKeyOf({ type, topic }: Notification): TranslationKey {
  return topic ? `notifications.topics.${topic}` : `notifications.types.${type}`;
}

export function pathOf({ type, taskId }: Pick<Notification, 'type' | 'taskId'>): string {
  if (taskId) return `/task/${taskId}`;
  return type === 'plan_reminder' ? '/plan' : '/subscription';
}
