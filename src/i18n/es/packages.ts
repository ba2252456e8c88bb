export const packages = {
  new: 'Nuevo paquete',
  edit: 'Editar paquete',
  title: 'Paquete',
  scanToFind: 'Buscar por código',
  scanHint: 'Apunta al código de seguimiento de la etiqueta.',
  states: {received: 'Recibido', delivered: 'Entregado'},
  filters: {received: 'Pendientes', delivered: 'Entregados'},
  deliveredOffline: 'Las entregas anteriores necesitan conexión.',
  noCarrier: 'Sin transportista',
  storedAt: 'Guardado en {{location}}',
  timeline: {
    received: 'Recibido en conserjería',
    delivered: 'Entregado a {{name}}',
  },
  empty: {
    received: {
      title: 'No hay paquetes pendientes',
      message: 'Los paquetes quedan aquí hasta que los entregues.',
    },
    delivered: {
      title: 'No hay entregas para mostrar',
      message: 'Los paquetes aparecen aquí al entregarlos.',
    },
    noMatch: {
      title: 'Ningún paquete coincide',
      message: 'Prueba con una unidad, un residente, un transportista o un número de seguimiento.',
    },
    action: 'Registrar un paquete',
  },
};

export const packageForm = {
  carrier: 'Transportista',
  carrierExample: 'Nombre del transportista',
  description: 'Descripción (opcional)',
  descriptionExample: 'Por ejemplo, caja pequeña',
  storageLocation: 'Guardado en (opcional)',
  storageLocationExample: 'Por ejemplo, estante B2',
  trackingNumber: 'Número de seguimiento (opcional)',
  scan: 'Escanear la etiqueta',
  duplicate: 'Ya hay un paquete pendiente con este número para la unidad {{unit}}.',
  saveAndAdd: 'Guardar y agregar otro',
  sent: 'Paquete guardado para la unidad {{unit}}',
  queued: 'Paquete de la unidad {{unit}} guardado en este teléfono',
};

export const packagePhoto = {
  label: 'Foto del paquete',
  add: 'Agregar una foto',
  retake: 'Repetir',
  remove: 'Quitar foto',
  capture: 'Tomar foto',
  enlarge: 'Ver la foto completa',
  permission: 'Permite la cámara para fotografiar paquetes. También puedes guardarlos sin foto.',
  captureFailed: 'La cámara no tomó la foto. Vuelve a intentarlo o continúa sin ella.',
  saveFailed: 'El paquete se guardó, pero su foto no. Libera espacio y agrégala de nuevo.',
};

export const packageHandOver = {
  action: 'Entregar',
  actionFor: 'Entregar a {{name}}',
  title: 'Entregar a la unidad {{unit}}',
  residents: 'Toca a quien retira',
  otherReceiver: 'Otra persona',
  receiver: 'Nombre de quien retira',
  receiverRequired: 'Escribe el nombre de quien retira.',
  confirm_one: 'Entregar {{count}} paquete',
  confirm_other: 'Entregar {{count}} paquetes',
  done_one: 'Paquete entregado a {{name}}',
  done_other: '{{count}} paquetes entregados a {{name}}',
};

export const cameraPermission = {
  title: 'La cámara no está permitida',
  allow: 'Permitir cámara',
};
