import { type Notification } from '@baton/domain';

import { type TranslationKey } from '@/i18n';

export function headlineKeyOf({ type, topic }: Notification): TranslationKey {
  return topic ? `notifications.topics.${topic}` : `notifications.types.${type}`;
}

export function pathOf({ type, taskId }: Notification): string {
  if (taskId) return `/task/${taskId}`;
  return type === 'subscription' ? '/subscription' : '/';
}
