import type { vouchers as english } from '../en/vouchers';

export const vouchers: typeof english = {
  phases: {
    upcoming: 'Aún no válido',
    expired: 'Caducado',
    used: 'Agotado',
    void: 'Anulado',
  },
  filters: {
    all: 'Todos',
    issued: 'Emitidos',
    used: 'Agotados',
    void: 'Anulados',
  },
  list: {
    title: 'Vales',
    import: 'Importar CSV',
    search: 'Buscar por código',
    status: 'Estado',
    count_one: '{{total}} vale',
    count_other: '{{total}} vales',
    usesLeft_one: 'Queda {{count}} uso',
    usesLeft_other: 'Quedan {{count}} usos',
    menu: 'Acciones de {{code}}',
    empty: 'No hay vales disponibles',
    emptyHint:
      'Emite códigos aleatorios para imprimir o importa los del socio desde un archivo CSV.',
    noMatch: 'Ningún vale coincide',
    noMatchHint: 'Prueba con parte del código o con otro estado.',
    notAccepted:
      'Los mostradores rechazan estos vales hasta que {{name}} esté activo y tenga un contrato que acepte vales.',
  },
  issue: {
    title: 'Emitir vales',
    voucherCount: 'Número de vales',
    useCount: 'Visitas por vale',
    validFrom: 'Válido desde',
    validTo: 'Válido hasta',
    submit: 'Emitir',
    done_one: '{{count}} vale emitido',
    done_other: '{{count}} vales emitidos',
    printHint:
      'Cada uno se imprime con un código QR para el mostrador, ocho por página. También puedes imprimirlos más tarde desde la lista.',
    later: 'Más tarde',
    errors: {
      count: 'Escribe un número del 1 al {{max}}',
      endsBeforeStart: 'El fin no puede ser anterior al inicio',
    },
  },
  print: {
    action: 'Imprimir',
    batch: 'Imprimir todo el lote',
    title: 'Vale de sala VIP',
    uses_one: 'Válido para {{count}} visita',
    uses_other: 'Válido para {{count}} visitas',
    instruction: 'Muestra este código en el mostrador.',
    failed: 'No se han podido imprimir los vales. Inténtalo de nuevo.',
  },
  void: {
    action: 'Anular',
    question: '¿Anular {{code}}?',
    effect: 'Todos los mostradores rechazarán este vale. No se puede deshacer.',
    done: 'Se ha anulado {{code}}',
  },
};
