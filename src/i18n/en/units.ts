export const units = {
  title: 'Unit',
  instructions: 'Standing instructions',
  residents: 'Residents',
  mainContact: 'Main contact',
  noPhone: 'No phone number',
  noResidents: 'No residents are listed. Your administrator adds them in the console.',
  pendingPackages: 'Pending packages',
  recentVisits: 'Recent visits',
  noVisits: 'No visits yet.',
  noVisitsOffline: 'No visits today. Earlier ones appear when you reconnect.',
  removedTitle: 'Unit not available',
  removedMessage: 'Your administrator has removed this unit.',
};

export const spaces = {
  state: {free: 'Free', reserved: 'Reserved', occupied: 'Occupied', overstayed: 'Overstayed'},
  total: {free: 'Free', reserved: 'Reserved', occupied: 'Occupied', overstayed: 'Overstayed'},
  freeCount_zero: 'Full',
  freeCount_one: '{{count}} free',
  freeCount_other: '{{count}} free',
  next: 'Next: {{plate}} · {{time}}',
  alsoInside: '{{plate}} is also inside with this space',
  emptyTitle: 'No visitor parking',
  emptyMessage: 'Your administrator adds spaces in the console.',
};
