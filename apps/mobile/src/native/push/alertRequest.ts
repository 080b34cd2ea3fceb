import {
  type NotificationRequestInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';

import { type Alert } from './types';

/** Without a trigger it shows at once. iOS reads the interruption level, Android the channel. */
export function requestFor(
  { id, title, body, path, timeSensitive }: Alert,
  trigger?: SchedulableNotificationTriggerInput,
): NotificationRequestInput {
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { path },
      interruptionLevel: timeSensitive ? 'timeSensitive' : 'active',
    },
    trigger: { ...trigger, channelId: timeSensitive ? 'timeSensitive' : 'usual' },
  };
}
