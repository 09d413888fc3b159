import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  vouchers: {
    title: 'Importar vales',
    limit: 'Hasta 100.000 filas. Se importan todas o ninguna.',
    submit_one: 'Importar {{total}} vale',
    submit_other: 'Importar {{total}} vales',
    imported_one: '{{total}} vale importado',
    imported_other: '{{total}} vales importados',
  },
  flights: {
    title: 'Importar horario',
    subtitle: 'Salidas de {{airport}}',
    limit: 'Hasta 5000 filas. Se importan todas o ninguna.',
    gate: 'Puerta {{gate}}',
    submit_one: 'Importar {{total}} vuelo',
    submit_other: 'Importar {{total}} vuelos',
    imported_one: '{{total}} vuelo importado',
    imported_other: '{{total}} vuelos importados',
  },
  file: {
    none: 'Un archivo CSV de cualquier hoja de cálculo',
    choose: 'Elegir archivo',
    chooseAnother: 'Elegir otro',
    checking: 'Comprobando todas las filas…',
    tooLarge: '{{name}} ocupa más de {{limit}} MB. Quita las columnas que sobren o divídelo.',
    unreadable: 'No se ha podido leer el archivo. Guárdalo como «CSV UTF-8» y vuelve a elegirlo.',
  },
  guide: {
    title: 'Encabezados de columna',
    example: 'Ejemplo',
    required: 'Obligatoria',
  },
  columns: {
    code: {
      title: 'Código',
      hint: 'De 4 a 40 letras o dígitos',
    },
    validTo: {
      title: 'Válido hasta',
      hint: 'El último día',
    },
    validFrom: {
      title: 'Válido desde',
      hint: 'Sin esta columna: hoy',
    },
    uses: {
      title: 'Usos',
      hint: 'Sin esta columna: una visita',
    },
    flight: {
      title: 'Vuelo',
      hint: 'Código de aerolínea y número',
    },
    date: {
      title: 'Fecha',
      hint: 'El día programado',
    },
    time: {
      title: 'Hora',
      hint: 'Programada, en hora local',
    },
    estimated: {
      title: 'Estimada',
      hint: 'La nueva hora de un vuelo retrasado',
    },
    gate: {
      title: 'Puerta',
      hint: 'En blanco se conserva la puerta actual',
    },
    status: {
      title: 'Estado',
      hint: 'Programado, retrasado, embarcando, despegado o cancelado',
    },
    from: {
      title: 'Origen',
      hint: 'Debe ser el aeropuerto de esta sala',
    },
    to: {
      title: 'Destino',
      hint: 'Código de aeropuerto de tres letras',
    },
  },
  preview: {
    ready_one: '{{total}} fila lista para importar.',
    ready_other: '{{total}} filas listas para importar.',
    problems_one: '{{total}} problema encontrado',
    problems_other: '{{total}} problemas encontrados',
    fixFile: 'No se ha importado nada. Corrige el archivo y vuelve a elegirlo.',
    chooseOrder: 'Indica cómo están escritas las fechas para continuar.',
    ignored_one: 'Esta columna no se importa: {{columns}}',
    ignored_other: 'Estas columnas no se importan: {{columns}}',
    sample: 'Primeras filas',
  },
  dateOrder: {
    question: '¿Cómo están escritas las fechas?',
    dayFirst: 'Primero el día: 31/12/2027',
    monthFirst: 'Primero el mes: 12/31/2027',
  },
  issueList: {
    file: 'Archivo',
    row: 'Fila {{rowNumber}}',
    more: 'Y {{total}} más.',
  },
  issues: {
    missingColumn:
      'Ninguna columna se titula «{{column}}». Añade el encabezado y guarda el archivo como «CSV UTF-8».',
    duplicateColumn: 'Dos columnas podrían ser «{{column}}». Quita o renombra una.',
    noRows: 'El archivo no tiene filas que importar.',
    tooManyRows: 'El archivo tiene más de {{value}} filas. Divídelo.',
    malformedRow:
      'Hay unas comillas sin cerrar o mal puestas y no se puede leer el resto del archivo.',
    extraCells:
      'Esta fila tiene más valores que encabezados. Pon entre comillas el valor que contenga el separador.',
    missingValue: 'La celda está vacía. Rellénala o elimina la fila.',
    duplicateRow: '«{{value}}» repite la fila {{otherRowNumber}}.',
    invalidDate: '«{{value}}» no es una fecha. Escríbela como 2027-12-31.',
    ambiguousDate: '«{{value}}» se puede leer de dos maneras.',
    serialDate:
      '«{{value}}» es un número de día de hoja de cálculo. Da formato de fecha a la columna y guarda de nuevo.',
    invalidTime: '«{{value}}» no es una hora. Escríbela como 16:45.',
    ambiguousTime:
      'Ese día la hora cambia a las {{value}}. Añade la diferencia con UTC, como en 01:30+01:00.',
    invalidCode:
      '«{{value}}» no es un código. Usa de 4 a 40 letras A–Z o dígitos; los espacios y guiones se ignoran.',
    roundedCode:
      'La hoja de cálculo redondeó este código a «{{value}}». Da formato de texto a la columna y exporta de nuevo los códigos originales.',
    existingCode: 'El vale {{value}} ya existe.',
    invalidUseCount: '«{{value}}» no es un número de usos. Escribe de 0 a 1000, sin separadores.',
    endsBeforeStart: '«{{value}}» es anterior al primer día del vale.',
    invalidFlightNo: '«{{value}}» no es un número de vuelo. Escríbelo como A7 412.',
    invalidAirport: '«{{value}}» no es un código de aeropuerto de tres letras.',
    otherAirport: 'Este vuelo sale de {{value}}, no del aeropuerto de esta sala.',
    invalidGate: '«{{value}}» no es una puerta. Escríbela como B32.',
    invalidStatus:
      '«{{value}}» no es un estado. Usa programado, retrasado, embarcando, despegado o cancelado.',
  },
};
