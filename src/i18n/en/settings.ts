export const settings = {
  title: 'Settings',
  role: {staff: 'Desk staff', admin: 'Administrator'},
  theme: {title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark'},
  language: {title: 'Language', system: 'Phone’s', en: 'English', es: 'Español'},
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
