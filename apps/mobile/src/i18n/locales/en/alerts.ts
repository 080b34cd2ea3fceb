export const alerts = {
  offer: 'Get an alert when work or a question reaches you.',
  allow: 'Allow',
  denied: 'Alerts are turned off for Baton. Notifications still appear in the app.',
  openSettings: 'Open settings',
  planReminderTime: 'Reminder time',
  planReminderHint: 'The reminder appears on your phone, even when Baton is closed.',
  channel: 'Tasks and deadlines',
};
