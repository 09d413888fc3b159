import type { readers as english } from '../en/readers';

export const readers: typeof english = {
  title: 'Dispositivos',
  bluetoothReader: 'Lector Bluetooth',
  wedgeHint: 'Un lector que escribe como un teclado no se vincula aquí.',
  indicator: {
    connecting: 'Conectando lector',
    connected: 'Lector listo',
    disconnected: 'Lector desconectado',
  },
  disconnected: {
    title: '{{name}} está desconectado',
    message: 'Se reintenta cada 10 segundos.',
  },
  accessErrors: {
    denied: {
      title: 'Se necesita acceso a Bluetooth',
      message: 'Para buscar lectores, permite los dispositivos cercanos y la ubicación precisa.',
      action: 'Permitir acceso',
    },
    blocked: {
      title: 'El acceso a Bluetooth está desactivado',
      message:
        'Permítelo para Loungeway en Ajustes. Android también necesita la ubicación precisa.',
    },
    off: {
      title: 'Bluetooth está desactivado',
      message: 'Actívalo en los ajustes del dispositivo. Loungeway continuará automáticamente.',
    },
    unsupported: {
      title: 'Este dispositivo no tiene Bluetooth',
      message: 'Usa la cámara o un lector con cable.',
    },
  },
  pairing: {
    idle: { title: 'Ningún lector vinculado', message: 'Enciende el lector y mantenlo cerca.' },
    finished: {
      title: 'No se han encontrado lectores',
      message:
        'Comprueba que el lector está encendido, en modo Bluetooth LE y sin conectar a otro dispositivo. En Android, activa la ubicación.',
    },
    failed: {
      title: 'La búsqueda se ha interrumpido',
      message: 'Espera un momento y vuelve a buscar. En Android, comprueba la ubicación.',
    },
    search: 'Buscar lectores',
    searchAgain: 'Buscar de nuevo',
    searching: 'Buscando…',
    stop: 'Detener',
    found_one: '{{count}} dispositivo cerca',
    found_other: '{{count}} dispositivos cerca',
    reader: 'Lector',
    otherDevice: 'Otro dispositivo',
    strong: 'Señal fuerte',
    weak: 'Señal débil',
    pair: 'Vincular',
    pairNamed: 'Vincular {{name}}',
    failures: {
      unreachable: '{{name}} no responde. Acércalo y vuelve a intentarlo.',
      unsupported:
        '{{name}} no envía lecturas que Loungeway entienda. Si es un lector, ponlo en modo serie Bluetooth LE o en modo teclado.',
    },
  },
  paired: {
    status: 'Estado',
    statuses: { connecting: 'Conectando', connected: 'Conectado', disconnected: 'Desconectado' },
    hints: {
      connecting: 'Buscando el lector',
      connected: 'Listo para escanear en el mostrador',
      disconnected: 'Se reintenta cada 10 segundos',
    },
    lastSeen: 'Última conexión',
    reconnect: 'Reconectar',
  },
  forget: {
    action: 'Olvidar lector',
    title: '¿Olvidar {{name}}?',
    message: 'Este mostrador dejará de recibir sus lecturas hasta que lo vincules de nuevo.',
    confirm: 'Olvidar',
  },
  lounge: {
    title: 'Otros lectores de esta sala',
    empty: 'Aquí aparecen los lectores vinculados en otros mostradores.',
    lastSeen: 'Última conexión: {{age}}',
    removeNamed: 'Quitar {{name}}',
    removeTitle: '¿Quitar {{name}}?',
    removeMessage: 'Saldrá de esta lista hasta que un mostrador vuelva a conectarse a él.',
  },
  test: {
    title: 'Lectura de prueba',
    waiting: {
      title: 'Escanea cualquier documento',
      message: 'Verás lo que envía el lector y cómo se interpreta. No se admite a nadie.',
    },
    complete: 'El mostrador puede validarlo directamente.',
    incomplete: 'El mostrador pedirá los datos que faltan.',
    paymentCard: {
      title: 'Tarjeta de pago',
      message: 'Las tarjetas de pago no se leen por banda. Introduce los últimos cuatro dígitos.',
    },
    unrecognised: {
      title: 'No reconocido',
      message:
        'El lector funciona, pero no es una tarjeta de embarque ni una tarjeta o un vale de un socio.',
    },
    fields: {
      name: 'Nombre',
      partner: 'Socio',
      number: 'Referencia',
      flight: 'Vuelo',
      route: 'Ruta',
      cabinAndSeat: 'Cabina y asiento',
    },
    sources: { bleReader: 'Del lector Bluetooth', wedge: 'De un lector tipo teclado' },
    characters_one: '{{count}} carácter',
    characters_other: '{{count}} caracteres',
    withheld: 'Oculto, porque puede contener datos de una tarjeta de pago.',
  },
};
