export const cameras = {
  live: 'En vivo',
  checking: 'Verificando',
  reconnecting: 'Reconectando',
  offline: 'Cámara sin conexión',
  seconds: '{{count}} s',
  thumbnailAge: 'Hace {{age}}',
  reconnect: 'Reconectar',
  rotate: 'Girar la pantalla',
  emptyTitle: 'Aún no hay cámaras',
  emptyMessage: 'La administración agrega las cámaras en la consola.',
  removedTitle: 'Cámara no disponible',
  removedMessage: 'La administración la quitó o la desactivó.',
};
