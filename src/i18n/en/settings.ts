export const settings = {
  title: 'Settings',
  role: {staff: 'Desk staff', admin: 'Administrator'},
  theme: {title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark'},
  language: {title: 'Language', system: 'Automatic', en: 'English', es: 'Español'},
  thisPhone: 'This phone',
  permissions: {
    title: 'Permissions',
    allowed: 'Allowed',
    notAllowed: 'Not allowed',
    allow: 'Allow',
    allowNamed: 'Allow: {{name}}',
    notifications: {
      name: 'Notifications',
      warning:
        'This phone will not ring when locked, and incidents make no sound. They still appear in Alerts.',
    },
    fullScreen: {
      name: 'Full-screen calls',
      warning: 'A call will not turn the screen on, and you must unlock the phone to answer.',
    },
    battery: {
      name: 'Unrestricted battery use',
      warning:
        'Android may stop Lintel while the screen is off. Find Lintel under “All apps” and choose “Don’t optimize” or “Unrestricted”.',
    },
    microphone: {name: 'Microphone', warning: 'Visitors cannot hear you on intercom calls.'},
    camera: {name: 'Camera', warning: 'You cannot photograph packages or scan passes.'},
  },
  ringing: {
    foregroundOnly: 'An iPhone or iPad rings only while Lintel is open on the screen.',
    testRingHelp: 'Rings this phone after 10 seconds, the same way an intercom does.',
    lockNow: 'Lock the phone now. It rings in 10 seconds.',
    keepOpen: 'Keep Lintel open. It rings in 10 seconds.',
    keepScreenOn: 'Keep screen on',
    keepScreenOnHelp: 'For a phone that stays on the desk. It will not lock while Lintel is open.',
  },
  signOut: {
    title: 'End your shift?',
    message: 'This phone stops showing visits and ringing until someone signs in.',
    confirm: 'Yes, sign out',
    offline: 'You are offline. Nobody can sign in on this phone until the connection returns.',
    queued_one: '{{count}} change stays on this phone and is sent after the next sign-in.',
    queued_other: '{{count}} changes stay on this phone and are sent after the next sign-in.',
  },
  setup: {
    title: 'Site Setup',
    doors: 'Doors and barriers',
    cameras: 'Cameras',
    intercoms: 'Intercoms',
    parkingSpaces: 'Parking spaces',
    units: 'Units',
    help: 'Change these in the admin console at {{address}}.',
  },
};

export const recovery = {
  title: 'Something went wrong',
  message: 'Lintel could not show this screen. Everything you saved is safe.',
  reopen: 'Reopen Lintel',
};
