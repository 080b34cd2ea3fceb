export const shell = {
  today: 'Today',
  timeline: 'Timeline',
  projects: 'Projects',
  notifications: 'Notifications',
  loadingCompany: 'Loading your company',
  firstLoadOffline: 'Baton needs a connection',
  firstLoadOfflineHint:
    'This company is not on this device yet. It opens once the server can be reached.',
};
