export const reminder = {
  title: 'Daily reminder',
  enable: 'Remind me to log',
  explanation: 'Skipped on days when you have already logged an entry.',
  denied: 'Notifications are turned off for Dreamward, so the reminder can’t appear.',
  openSettings: 'Open settings',
  offer: {
    title: 'Want a daily reminder?',
    message: 'Your goal only moves on days with an entry.',
    accept: 'Remind me',
    decline: 'No, thanks',
  },
  notification: {
    title: 'Anything to log today?',
    body: 'One entry makes today count toward your goal.',
  },
};
