import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Buscar',
  fieldPlaceholder: 'Nombre, documento o vuelo',
  filters: {
    lounge: 'Sala',
    verdict: 'Resultado',
    agent: 'Agente',
  },
  empty: {
    title: 'Aún no hay visitas',
    message: 'Aquí aparece cada admisión y cada rechazo del mostrador.',
  },
  noMatches: {
    title: 'No se encontraron visitas',
    message: 'Revisa la ortografía o prueba con un apellido, un localizador o un número de vuelo.',
    withFilters: 'Nada coincide con estos filtros.',
  },
  placeholder: {
    title: 'Elige una visita',
    message: 'Consulta su documento, resultado e historial.',
  },
  export: {
    action: 'Exportar CSV',
    tooLarge: 'Son demasiadas visitas para un archivo. Elige un intervalo de fechas más corto.',
  },
  badges: {
    void: 'Anulada',
    flagged: 'Por revisar',
    inLounge: 'En sala',
    offline: 'Sin conexión',
  },
  visit: {
    title: 'Visita',
    openReview: 'Ir a Revisión',
    openUsers: 'Abrir Usuarios',
    notAssigned:
      'Esta visita es de una sala que no tienes asignada. Un administrador puede añadirla a tu cuenta en Usuarios.',
    document: 'Documento',
    route: 'Ruta',
    frequentFlyer: 'Viajero frecuente',
    admission: 'Admisión',
    overrideReason: 'Motivo de la excepción',
    guests: 'Invitados',
    freeGuests_one: '{{count}} gratis',
    freeGuests_other: '{{count}} gratis',
    paidGuests_one: '{{count}} de pago',
    paidGuests_other: '{{count}} de pago',
    billing: 'Facturación',
    notBilled: 'No se factura',
    lateMonth: '{{month}}, recibida con retraso',
    auditTrail: 'Historial',
    refusedBecause: 'Motivo del rechazo',
    overrideOf: 'Admitido a pesar de: {{reasons}}',
    refusedByAgent: 'El cliente cumplía las condiciones y el agente decidió rechazarlo.',
    flaggedTitle: 'Pendiente de revisión; no se factura hasta entonces',
    voidTitle: 'Anulada: esta visita no se cuenta ni se factura',
    lockedTitle: 'Bloqueada: {{month}} está cerrado',
    lockedMessage:
      'El extracto {{statementNumber}} se emitió el {{day}}, por lo que esta visita ya no se puede corregir ni anular.',
    correct: 'Corregir',
    void: 'Anular visita',
    adjust: 'Añadir abono o cargo',
  },
  correction: {
    title: 'Corregir visita',
    submit: 'Guardar corrección',
    done: 'Visita corregida',
    unchanged: 'Cambia primero el nombre, los invitados o el contrato.',
    overAllowance: 'El contrato permite menos invitados gratis.',
  },
};
