import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  destinations: {
    desk: {
      label: 'Mostrador',
      title: 'Mostrador',
      description: 'Escanea y admite a clientes',
    },
    'in-lounge': {
      label: 'En sala',
      title: 'En sala',
      description: 'Clientes que están dentro',
    },
    flights: {
      label: 'Vuelos',
      title: 'Vuelos',
      description: 'Salidas de los clientes en sala',
    },
    search: {
      label: 'Buscar',
      title: 'Buscar',
      description: 'Encuentra cualquier visita',
    },
    traffic: {
      label: 'Afluencia',
      title: 'Afluencia',
      description: 'Admisiones y ocupación por hora',
    },
    review: {
      label: 'Revisión',
      title: 'Revisión',
      description: 'Visitas marcadas pendientes de decisión',
    },
    partners: {
      label: 'Socios',
      title: 'Socios',
      description: 'Contratos y vales',
    },
    billing: {
      label: 'Facturas',
      title: 'Facturación',
      description: 'Extractos mensuales',
    },
    lounges: {
      label: 'Salas',
      title: 'Salas',
      description: 'Aforo, zona horaria y ubicación',
    },
    users: {
      label: 'Usuarios',
      title: 'Usuarios',
      description: 'Personal, roles e invitaciones',
    },
    audit: {
      label: 'Auditoría',
      title: 'Auditoría',
      description: 'Quién cambió qué y cuándo',
    },
    'accepted-partners': {
      label: 'Admitimos',
      title: 'A quién admitimos',
      description: 'Socios y documentos válidos aquí',
    },
    devices: {
      label: 'Dispositivos',
      title: 'Dispositivos',
      description: 'Vincula y prueba lectores de documentos',
    },
    sync: {
      label: 'Sincronizar',
      title: 'Sincronización',
      description: 'Conexión y cambios pendientes',
    },
    settings: {
      label: 'Ajustes',
      title: 'Ajustes',
      description: 'Sala, apariencia, idioma, cerrar sesión',
    },
    more: {
      label: 'Más',
      title: 'Más',
      description: 'Las demás pantallas',
    },
  },
  groups: {
    desk: 'Esta sala',
    administration: 'Administración',
    device: 'Este dispositivo',
  },
  labelWithReviewCount: '{{label}}, {{reviewCount}} por revisar',
  account: 'Ajustes, sesión de {{name}}',
  notFound: {
    title: 'Esta pantalla no existe',
    message: 'Puede que el enlace esté desactualizado.',
    action: 'Ir al inicio',
  },
  crash: {
    title: 'Esta pantalla ha dejado de funcionar',
    message: 'Las visitas ya registradas están a salvo y se enviarán igualmente.',
  },
};
