import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  pendingBadge: 'Pendiente',
  indicator: {
    label: 'Sincronización: {{status}}',
    storageFailure: 'No se puede guardar',
    attention_one: '{{count}} requiere atención',
    attention_other: '{{count}} requieren atención',
    offline: 'Sin conexión',
    offlinePending: 'Sin conexión · {{count}} por enviar',
    pending: '{{count}} por enviar',
    syncing: 'Sincronizando',
    failed: 'Sin sincronizar',
    synced: 'Al día',
  },
  summary: {
    synced: { title: 'Al día', message: 'Todo lo de este dispositivo ha llegado al servidor.' },
    pending: { title: 'Enviando', message: 'Sigue atendiendo. No se perderá nada.' },
    retrying: {
      title: 'Esperando al servidor',
      message: 'El servidor no acepta cambios ahora. Están a salvo aquí y se enviarán de nuevo.',
    },
    held: {
      title: 'Esperando permiso',
      message:
        'Algunos cambios solo puede enviarlos alguien que trabaje en su sala. Están a salvo aquí hasta que inicie sesión.',
    },
    offline: {
      title: 'Sin conexión',
      message:
        'Sigue atendiendo. Los cambios se guardan aquí y se envían cuando vuelva la conexión.',
    },
    downloading: {
      title: 'Preparando esta sala',
      message: 'Descargando sus contratos, sus vales y las visitas de hoy.',
    },
    neverSynced: {
      title: 'Aún sin sincronizar',
      message:
        'No se pudieron descargar los contratos y las visitas de esta sala. Comprueba la conexión.',
    },
    outdated: {
      title: 'Sin actualizar',
      message: 'No se pudieron descargar los últimos cambios. Este dispositivo sigue intentándolo.',
    },
    attention: {
      title: 'Hay cambios por revisar',
      message:
        'Se conservan en este dispositivo hasta que decidas. Lo demás se envía como siempre.',
    },
    storageFailure: {
      title: 'Este dispositivo no puede guardar',
      message: 'Puede que no quede espacio. Libera espacio o usa otro mostrador por ahora.',
    },
  },
  lastSync: 'Última sincronización',
  never: 'Nunca',
  liveUpdates: 'Cambios en directo',
  liveOn: 'Activos',
  liveOff: 'Inactivos',
  waitingToSend: 'Por enviar',
  syncNow: 'Sincronizar ahora',
  sections: { attention: 'Requiere atención', pending: 'Pendientes' },
  empty: {
    title: 'Nada pendiente',
    message: 'Las admisiones y salidas registradas sin conexión aparecen aquí hasta que se envían.',
  },
  writes: {
    admitted: 'Admisión',
    refused: 'Rechazo',
    overridden: 'Excepción',
    checkOut: 'Salida',
    reopen: 'Reentrada',
    addGuests: 'Invitado añadido',
  },
  otherLounge: 'Otra sala',
  rejections: {
    periodClosed:
      'El mes de facturación de esta visita está cerrado. Pide a un administrador que facture al invitado.',
    visitNotFound: 'El servidor no tiene esta visita. Reintenta primero su admisión.',
    visitVoid: 'Un administrador anuló esta visita.',
    visitNotOpen: 'El cliente ya no está en la sala.',
    stayEnded: 'La estancia del cliente ya había terminado.',
    invalidInput: 'El servidor no pudo aceptar estos datos.',
    serverError: 'El servidor falló cinco veces con este cambio.',
    other: 'El servidor no aceptó este cambio.',
  },
  discard: {
    action: 'Descartar',
    title: '¿Descartar este cambio?',
    message:
      '«{{write}}» de {{name}} se borrará de este dispositivo. No se registrará ni se facturará nunca.',
  },
  unreadable: {
    title_one: 'No se puede leer {{count}} cambio guardado',
    title_other: 'No se pueden leer {{count}} cambios guardados',
    message:
      'Cierra la aplicación y vuelve a abrirla. Si el aviso sigue, un supervisor puede descartar los datos dañados.',
    discardTitle_one: '¿Descartar el cambio ilegible?',
    discardTitle_other: '¿Descartar {{count}} cambios ilegibles?',
    discardMessage:
      'Los datos dañados se borrarán de este dispositivo y no se registrarán ni se facturarán. Comprueba si falta alguien en la lista de la sala y vuelve a escanear su documento.',
  },
  question: {
    open: 'Decidir',
    explanation: 'La aplicación se cerró a las {{time}}, antes de que esto llegara al servidor.',
    admitted: '¿Entró {{name}} en la sala?',
    overridden: '¿Entró {{name}} en la sala?',
    refused: '¿Se denegó la entrada a {{name}}?',
    reopen: '¿Volvió a entrar {{name}} en la sala?',
    addGuests: '¿Se unió un invitado a {{name}}?',
    checkOut: '¿Salió {{name}} de la sala?',
    yes: 'Sí, registrar',
    no: 'No, descartar',
  },
};
