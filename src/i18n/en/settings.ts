export const settings = {
  title: 'Settings',
  criteria: {
    title: 'Removal criteria',
    intro:
      'Choose how early goods join the removal list in {{storeName}}. It applies to everyone in the store.',
    previewGroup: 'With this setting',
    termCount_one: '{{count, number}} term to remove today',
    termCount_other: '{{count, number}} terms to remove today',
    lastDate: 'Everything dated {{date}} or earlier',
  },
  reminder: {
    group: 'Reminder',
    title: 'Daily reminder',
    hint: 'A nudge to walk the shelves',
    time: 'Reminder time',
    denied:
      'Notifications are turned off for Shelfround. Allow them in the phone’s settings to get the reminder.',
    channelName: 'Daily reminder',
    notificationTitle: 'Time for today’s round',
    notificationBody: 'See what to remove and what needs a price tag.',
  },
  appearanceGroup: 'Appearance',
  theme: 'Theme',
  themes: {
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  accountGroup: 'Account',
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    changed: 'Password changed',
    otherPhones: 'You stay signed in here. Other phones will need the new password.',
  },
};
