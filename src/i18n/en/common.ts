export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  loading: 'Loading',
  loadFailed: 'Could not load this',
  invalidField: 'Check this field.',
  status: 'Status: {{status}}',
  discard: 'Discard',
  discardTitle: 'Discard what you typed?',
  discardMessage: 'It has not been saved yet.',
  keepEditing: 'Keep editing',
  timeline: 'Timeline',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  unit: 'Unit {{label}}',
  call: 'Call {{name}}',
  cannotDial: 'This device cannot make calls. The number is {{phone}}.',
  openSystemSettings: 'Open settings',
};

export const home = {
  tabs: {
    Visits: 'Visits',
    Packages: 'Packages',
    Access: 'Access',
    Cameras: 'Cameras',
    Alerts: 'Alerts',
  },
  connection: {live: 'Live', connecting: 'Connecting', offline: 'Offline'},
};

export const unitField = {
  label: 'Unit',
  search: 'Unit or resident',
  choose: 'Choose a unit',
  noMatch: 'No unit matches',
  required: 'Choose the unit.',
};
