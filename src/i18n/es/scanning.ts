export const scanning = {
  permission: 'Lintel necesita la cámara para escanear. También puedes escribir los datos.',
  unrecognized: 'Lintel no puede usar este código aquí.',
  cameraFailed: 'No se pudo iniciar la cámara. Escribe los datos.',
  id: {
    action: 'Escanear documento',
    hint: 'Apunta al código del documento. Solo se guardan el nombre y el número.',
  },
};

export const pass = {
  title: 'Escanear pase',
  hint: 'Apunta la cámara al código QR de la visita.',
  code: 'Código del pase',
  codePlaceholder: 'O escribe el código',
  scanAnother: 'Escanear otro',
  enterAnyway: 'Marcar entrada igual',
  status: {
    valid: 'Pase válido',
    early: 'Aún no es válido. Comienza: {{time}}.',
    expired: 'Vencido. Terminó: {{time}}.',
    cancelled: 'Este pase fue cancelado.',
    used: 'Ya se usó. Entrada: {{time}}.',
  },
  unknown: {
    title: 'El pase no existe',
    message: 'Ninguna invitación de este edificio tiene el código {{code}}.',
  },
};
