export const settings = {
  title: 'Ajustes',
  role: {staff: 'Conserjería', admin: 'Administración'},
  theme: {title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura'},
  language: {title: 'Idioma', system: 'Del teléfono', en: 'English', es: 'Español'},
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
    title: 'Configuración',
    doors: 'Puertas y barreras',
    cameras: 'Cámaras',
    intercoms: 'Citófonos',
    parkingSpaces: 'Estacionamientos',
    units: 'Unidades',
    help: 'Cámbialos en la consola de administración: {{address}}.',
  },
};
