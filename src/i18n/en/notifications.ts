export const notifications = {
  channels: {
    calls: 'Intercom calls',
    incidents: 'Incidents and denied access',
    accessEvents: 'Access events and other activity',
  },
  manualIncident: 'Reported incident',
  openToSee: 'Open Lintel to see the details.',
  background: {
    title: 'This phone will not ring',
    body: 'Open Lintel again to receive intercom calls and incidents.',
  },
  missed: {
    message: 'While you were away: {{summary}}. See Alerts.',
    calls_one: '{{count}} missed call',
    calls_other: '{{count}} missed calls',
    alerts_one: '{{count}} security alert',
    alerts_other: '{{count}} security alerts',
  },
};
