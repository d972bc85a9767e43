export default {
  title: 'Notifications',
  status: {
    granted: 'On',
    denied: 'Off, in this device’s settings',
    undetermined: 'Not turned on yet',
    unsupported: 'Not available in this browser',
  },
  test: {
    action: 'Test',
    title: 'Test notification',
    body: 'This is how you will hear of each entry.',
  },
  channel: 'Entries',
  ask: {
    text: 'Get a notification each time someone buzzes or comes in.',
    action: 'Turn on notifications',
  },
  denied: {
    title: 'Notifications are off',
    text: 'Every entry is still in the log.',
    inBrowser:
      'To turn them on, allow notifications in this site’s settings, beside the address bar. Every entry is still in the log.',
    action: 'Open settings',
  },
};
