export const common = {
  back: 'Volver',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  loading: 'Cargando',
  loadFailed: 'No se pudo cargar',
  invalidField: 'Revisa este campo.',
  status: 'Estado: {{status}}',
  discard: 'Descartar',
  discardTitle: '¿Descartar lo que escribiste?',
  discardMessage: 'Todavía no se ha guardado.',
  keepEditing: 'Seguir editando',
  timeline: 'Historial',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  unit: 'Unidad {{label}}',
  call: 'Llamar a {{name}}',
  cannotDial: 'Este equipo no puede hacer llamadas. El número es {{phone}}.',
  openSystemSettings: 'Abrir ajustes',
};

export const home = {
  tabs: {
    Visits: 'Visitas',
    Packages: 'Paquetes',
    Access: 'Accesos',
    Cameras: 'Cámaras',
    Alerts: 'Alertas',
  },
  connection: {live: 'En vivo', connecting: 'Conectando', offline: 'Sin conexión'},
};

export const unitField = {
  label: 'Unidad',
  search: 'Unidad o nombre',
  choose: 'Elige una unidad',
  noMatch: 'Ninguna unidad coincide',
  required: 'Elige la unidad.',
};
