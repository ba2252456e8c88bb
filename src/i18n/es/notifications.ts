export const notifications = {
  channels: {
    calls: 'Llamadas del citófono',
    incidents: 'Incidentes y accesos denegados',
    accessEvents: 'Accesos y otra actividad',
  },
  manualIncident: 'Incidente reportado',
  openToSee: 'Abre Lintel para ver los detalles.',
  background: {
    title: 'Este teléfono no sonará',
    body: 'Vuelve a abrir Lintel para recibir llamadas del citófono e incidentes.',
  },
  missed: {
    message: 'Mientras no estabas: {{summary}}. Revisa Alertas.',
    calls_one: '{{count}} llamada perdida',
    calls_other: '{{count}} llamadas perdidas',
    alerts_one: '{{count}} alerta de seguridad',
    alerts_other: '{{count}} alertas de seguridad',
  },
};
