export const units = {
  title: 'Unidad',
  instructions: 'Instrucciones permanentes',
  residents: 'Residentes',
  mainContact: 'Contacto principal',
  noPhone: 'Sin teléfono',
  noResidents: 'No hay residentes registrados. La administración los agrega en la consola.',
  pendingPackages: 'Paquetes pendientes',
  recentVisits: 'Visitas recientes',
  noVisits: 'Aún no hay visitas.',
  noVisitsOffline: 'No hay visitas hoy. Las anteriores aparecerán cuando vuelva la conexión.',
  removedTitle: 'Unidad no disponible',
  removedMessage: 'La administración quitó esta unidad.',
};

export const spaces = {
  state: {free: 'Libre', reserved: 'Reservado', occupied: 'Ocupado', overstayed: 'Excedido'},
  total: {free: 'Libres', reserved: 'Reservados', occupied: 'Ocupados', overstayed: 'Excedidos'},
  freeCount_zero: 'Lleno',
  freeCount_one: '{{count}} libre',
  freeCount_other: '{{count}} libres',
  next: 'Siguiente: {{plate}} · {{time}}',
  alsoInside: '{{plate}} también está dentro con este espacio',
  emptyTitle: 'Sin estacionamiento de visitas',
  emptyMessage: 'La administración agrega los espacios en la consola.',
};
