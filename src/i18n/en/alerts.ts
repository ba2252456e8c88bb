export const alerts = {
  filters: {
    all: 'All',
    incidents_zero: 'Incidents',
    incidents_one: 'Incidents {{count}}',
    incidents_other: 'Incidents {{count}}',
    calls: 'Calls',
  },
  tabLabel_one: 'Alerts, {{count}} unresolved incident',
  tabLabel_other: 'Alerts, {{count}} unresolved incidents',
  needsAttention: 'Needs attention',
  unread: 'Unread',
  missedCall: 'Missed call',
  overstay: '{{name}} stayed past their time',
  resolved: 'Resolved: {{title}}',
  empty: {
    title: 'All quiet',
    message: 'Door activity, missed calls and incidents appear here as they happen.',
  },
};

export const incidents = {
  title: 'Incident',
  kind: {
    forced_door: 'Door forced open',
    deny_list_match: 'Visitor on the deny list',
    device_offline: {door: 'Door offline', camera: 'Camera offline', intercom: 'Intercom offline'},
    credentials_rejected: {
      door: 'Door password rejected',
      camera: 'Camera password rejected',
      intercom: 'Intercom password rejected',
    },
  },
  state: {open: 'Open', acknowledged: 'Acknowledged', resolved: 'Resolved'},
  occurrences: '{{total}} times',
  resolvedSection: 'Resolved incidents',
  empty: {title: 'No incidents', message: 'Report anything the next shift should follow up.'},
  snapshot: 'Camera picture from the time of the incident',
  timeline: {title: 'Timeline', reported: 'Reported', detected: 'Detected'},
  acknowledge: {
    action: 'Acknowledge',
    named: 'Acknowledge: {{summary}}',
    done: 'Incident acknowledged',
  },
  resolve: {
    action: 'Resolve',
    note: 'What was done',
    placeholder: 'Checked the door and locked it again',
    required: 'Write what was done before resolving.',
    done: 'Incident resolved',
  },
  report: {
    action: 'Report incident',
    title: 'What happened',
    titlePlaceholder: 'Water leak',
    titleRequired: 'Say what happened.',
    location: 'Where (optional)',
    locationPlaceholder: 'Level −1',
    description: 'Details (optional)',
    help: 'Everyone on shift is alerted.',
    send: 'Send report',
    done: 'Incident reported',
  },
};
