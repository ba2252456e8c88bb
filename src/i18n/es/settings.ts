export const settings = {
  title: 'Ajustes',
  role: {staff: 'Conserjería', admin: 'Administración'},
  theme: {title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura'},
  language: {title: 'Idioma', system: 'Automático', en: 'English', es: 'Español'},
  thisPhone: 'Este teléfono',
  permissions: {
    title: 'Permisos',
    allowed: 'Con permiso',
    notAllowed: 'Sin permiso',
    allow: 'Permitir',
    allowNamed: 'Permitir: {{name}}',
    notifications: {
      name: 'Notificaciones',
      warning:
        'Este teléfono no sonará si está bloqueado y los incidentes no emitirán sonido. Seguirán apareciendo en Alertas.',
    },
    fullScreen: {
      name: 'Llamadas en pantalla completa',
      warning: 'Una llamada no encenderá la pantalla y tendrás que desbloquear para contestar.',
    },
    battery: {
      name: 'Batería sin restricciones',
      warning:
        'Android puede detener Lintel con la pantalla apagada. Busca Lintel en “Todas las apps” y elige “No optimizar” o “Sin restricciones”.',
    },
    microphone: {name: 'Micrófono', warning: 'Las visitas no te oirán por el citófono.'},
    camera: {name: 'Cámara', warning: 'No podrás fotografiar paquetes ni escanear pases.'},
  },
  ringing: {
    foregroundOnly: 'Un iPhone o iPad solo suena mientras Lintel está abierto en la pantalla.',
    testRingHelp: 'Hace sonar este teléfono en 10 segundos, igual que un citófono.',
    lockNow: 'Bloquea el teléfono ahora. Sonará en 10 segundos.',
    keepOpen: 'Deja Lintel abierto. Sonará en 10 segundos.',
    keepScreenOn: 'Mantener pantalla encendida',
    keepScreenOnHelp:
      'Para un teléfono que queda en conserjería. No se bloqueará mientras Lintel esté abierto.',
  },
  signOut: {
    title: '¿Terminar tu turno?',
    message: 'Este teléfono no mostrará visitas ni sonará hasta que alguien inicie sesión.',
    confirm: 'Sí, cerrar sesión',
    offline: 'Estás sin conexión. Nadie podrá iniciar sesión en este teléfono hasta que vuelva.',
    queued_one:
      '{{count}} cambio queda en este teléfono y se enviará tras el próximo inicio de sesión.',
    queued_other:
      '{{count}} cambios quedan en este teléfono y se enviarán tras el próximo inicio de sesión.',
  },
  setup: {
    title: 'Datos del edificio',
    doors: 'Puertas y barreras',
    cameras: 'Cámaras',
    intercoms: 'Citófonos',
    parkingSpaces: 'Espacios de visita',
    units: 'Unidades',
    help: 'Cámbialos en la consola de administración: {{address}}.',
  },
};

export const recovery = {
  title: 'Algo salió mal',
  message: 'Lintel no pudo mostrar esta pantalla. Todo lo que guardaste está a salvo.',
  reopen: 'Volver a abrir Lintel',
};
