export const visits = {
  search: 'Nombre o placa',
  new: 'Nueva visita',
  edit: 'Editar visita',
  detailTitle: 'Visita',
  invited: 'Invitación',
  overstay: '{{duration}} de más',
  document: 'Doc. {{document}}',
  erasedName: 'Nombre borrado',
  state: {expected: 'Por llegar', inside: 'Dentro', left: 'Salió', cancelled: 'Cancelada'},
  kind: {walkin: 'Sin invitación', invitation: 'Invitación'},
  filters: {
    all: 'Todas',
    expected: 'Por llegar',
    inside: 'Dentro',
    left: 'Salieron',
  },
  sections: {inside: 'Dentro', today: 'Hoy', upcoming: 'Próximas', earlier: 'Anteriores'},
  entry: {
    action: 'Marcar entrada',
    actionFor: 'Marcar entrada de {{name}}',
    question: '¿Esta visita entra ahora a la unidad {{unit}}?',
    done: '{{name}} está dentro',
  },
  exit: {
    action: 'Marcar salida',
    actionFor: 'Marcar salida de {{name}}',
    question: '¿Esta visita de la unidad {{unit}} sale ahora?',
    done: '{{name}} salió',
  },
  delete: {
    action: 'Eliminar visita',
    title: '¿Eliminar esta visita?',
    message: 'Ya no se esperará a {{name}} y se liberará su estacionamiento, si tiene uno.',
    confirm: 'Eliminar',
    done: 'Visita eliminada',
  },
  preApproved: 'Autorizada',
  registerAgain: 'Registrar de nuevo',
  extend: {
    action: 'Extender',
    title: 'Extender visita',
    question: '¿Hasta cuándo se queda la visita?',
    until: 'Hasta {{time}}',
    done: 'Extendida hasta {{time}}',
    doneWithNewSpace: 'Extendida hasta {{time}}. El vehículo debe pasar al espacio {{label}}.',
    limitReached:
      'Una visita puede durar 24 horas como máximo. Marca la salida y regístrala de nuevo.',
  },
  timeline: {
    registered: 'Registrada',
    byResident: 'Por el residente',
    entered: 'Entró',
    left: 'Salió',
  },
  empty: {
    none: {
      title: 'No hay visitas hoy',
      message: 'Aquí aparecen las visitas y las invitaciones de los residentes.',
    },
    noMatch: {title: 'Ninguna visita coincide', message: 'Prueba con otro nombre, placa o filtro.'},
    action: 'Registrar una visita',
  },
};

export const visitForm = {
  name: 'Nombre',
  document: 'Documento de identidad (opcional)',
  reason: 'Motivo (opcional)',
  from: 'Desde',
  until: 'Hasta',
  needsParking: 'Necesita estacionamiento',
  plate: 'Placa',
  saveAndEnter: 'Guardar y marcar entrada',
  preApproved: 'Tiene autorización para esta unidad a esta hora.',
  errors: {
    name: 'Escribe el nombre de la visita.',
    plate: 'Escribe de {{min}} a {{max}} letras y números.',
    endBeforeStart: 'El término debe ser posterior al inicio.',
    tooLong: 'Una visita puede durar 24 horas como máximo.',
  },
};

export const parking = {
  title: 'Estacionamiento',
  space: 'Espacio {{label}}',
  assigned: 'Espacio {{label}} asignado',
  retry: 'Reintentar estacionamiento',
  saveWithout: 'Guardar sin estacionamiento',
  stillOccupied: '{{plate}} sigue en este espacio',
  status: {
    upcoming: 'Próximo',
    active: 'Activo',
    expired: 'Vencido',
    released: 'Liberado',
    no_space: 'Sin espacio libre',
    time_mismatch: 'Horario no válido',
    unconfirmed: 'Sin confirmar',
  },
  conflict: {
    no_space: {
      title: 'Sin espacio libre',
      message:
        'Todos los espacios de visita están reservados entre {{start}} y {{end}}. Puedes guardar la visita ahora y reintentar más tarde.',
    },
    time_mismatch: {
      title: 'El horario no es válido',
      message:
        'La hora de término ({{end}}) ya pasó, así que no se puede reservar un espacio. Cambia el horario o guarda la visita sin espacio.',
    },
    unconfirmed: {
      title: 'No se pudo confirmar el espacio',
      message:
        'El servidor no confirmó un espacio. Puedes guardar la visita ahora y reintentar cuando vuelva la conexión.',
    },
  },
};

export const denyList = {
  title: 'Acceso restringido',
  message:
    'Esta persona no debe entrar. Si lo permites de todos modos, se abrirá un incidente con tu nota.',
  note: '¿Por qué la dejas entrar?',
  noteRequired: 'Escribe el motivo.',
  refuse: 'No dejar entrar',
  override: 'Permitir y reportar',
};
