export const alerts = {
  filters: {
    all: 'Todo',
    incidents_zero: 'Incidentes',
    incidents_one: 'Incidentes {{count}}',
    incidents_other: 'Incidentes {{count}}',
    calls: 'Llamadas',
  },
  tabLabel_one: 'Alertas, {{count}} incidente sin resolver',
  tabLabel_other: 'Alertas, {{count}} incidentes sin resolver',
  needsAttention: 'Requiere atención',
  unread: 'Sin leer',
  missedCall: 'Llamada perdida',
  overstay: '{{name}} excedió su horario',
  resolved: 'Resuelto: {{title}}',
  empty: {
    title: 'Todo tranquilo',
    message: 'Aquí aparecen al momento los accesos, las llamadas perdidas y los incidentes.',
  },
};

export const incidents = {
  title: 'Incidente',
  kind: {
    forced_door: 'Puerta forzada',
    deny_list_match: 'Visitante con ingreso prohibido',
    device_offline: {
      door: 'Puerta sin conexión',
      camera: 'Cámara sin conexión',
      intercom: 'Citófono sin conexión',
    },
    credentials_rejected: {
      door: 'Contraseña de puerta rechazada',
      camera: 'Contraseña de cámara rechazada',
      intercom: 'Contraseña de citófono rechazada',
    },
  },
  state: {open: 'Abierto', acknowledged: 'En atención', resolved: 'Resuelto'},
  occurrences: '{{total}} veces',
  resolvedSection: 'Incidentes resueltos',
  empty: {title: 'No hay incidentes', message: 'Reporta lo que el próximo turno deba revisar.'},
  snapshot: 'Imagen de la cámara en el momento del incidente',
  timeline: {title: 'Cronología', reported: 'Reportado', detected: 'Detectado'},
  acknowledge: {
    action: 'Atender',
    named: 'Atender: {{summary}}',
    done: 'Incidente en atención',
  },
  resolve: {
    action: 'Resolver',
    note: 'Qué se hizo',
    placeholder: 'Revisé la puerta y volví a cerrarla',
    required: 'Escribe qué se hizo antes de resolver.',
    done: 'Incidente resuelto',
  },
  report: {
    action: 'Reportar incidente',
    title: 'Qué pasó',
    titlePlaceholder: 'Fuga de agua',
    titleRequired: 'Indica qué pasó.',
    location: 'Dónde (opcional)',
    locationPlaceholder: 'Nivel −1',
    description: 'Detalles (opcional)',
    help: 'Se avisa a todo el personal de turno.',
    send: 'Enviar reporte',
    done: 'Incidente reportado',
  },
};
