export const cameras = {
  live: 'Live',
  checking: 'Checking',
  reconnecting: 'Reconnecting',
  offline: 'Camera offline',
  seconds: '{{count}} s',
  thumbnailAge: '{{age}} ago',
  reconnect: 'Reconnect',
  rotate: 'Rotate the screen',
  emptyTitle: 'No cameras yet',
  emptyMessage: 'Your administrator adds cameras in the console.',
  removedTitle: 'Camera not available',
  removedMessage: 'Your administrator has removed it or turned it off.',
};
