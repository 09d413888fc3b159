import type { loungeSelect as english } from '../en/lounge-select';

export const loungeSelect: typeof english = {
  title: 'Elige tu sala',
  signedInAs: 'Sesión de {{name}}',
  seats_one: '{{count}} plaza',
  seats_other: '{{count}} plazas',
  current: 'Actual',
  noLocation: 'Sin ubicación',
  notConfigured: 'Sala sin configurar: contacta con el administrador',
  locationNeeded: 'El mostrador se abre cuando la sala tiene ubicación.',
  setLocation: 'Fijar ubicación',
  administration: 'Administración',
  empty: {
    title: 'Aún no hay ninguna sala',
    adminMessage: 'Añade una sala, o asígnate a una, para abrir su mostrador.',
    staffMessage: 'Pide a un administrador que te asigne a una sala.',
    setUp: 'Configurar una sala',
    checkAgain: 'Volver a comprobar',
  },
  location: {
    accuracy: 'Precisión ({{limit}} o mejor)',
    meters: '{{meters}} m',
    quality: {
      searching: 'Buscando tu posición',
      coarse: 'Precisión insuficiente',
      accurate: 'Precisión suficiente',
    },
    latitude: 'Latitud',
    longitude: 'Longitud',
    radius: 'Radio de la sala',
    save: 'Guardar ubicación',
    saved: 'Ubicación de {{name}} guardada',
    replacesSaved: 'Esta sala ya tiene ubicación. Al guardar se sustituye.',
    advice:
      'La señal es débil aquí. Acércate a una ventana, o inicia sesión en un teléfono y fija la ubicación desde allí.',
    privacy: 'Sitúate dentro de la sala. La ubicación solo se lee con esta pantalla abierta.',
    unavailable: {
      title: 'Posición no disponible',
      message: 'Activa los servicios de ubicación del dispositivo y vuelve a intentarlo.',
    },
    denied: {
      title: 'El acceso a la ubicación está desactivado',
      message:
        'En los Ajustes del dispositivo, abre Loungeway, luego Ubicación, y permite la ubicación precisa mientras se usa la app.',
      allow: 'Permitir ubicación',
    },
  },
};
