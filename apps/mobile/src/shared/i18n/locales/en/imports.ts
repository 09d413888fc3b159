export const imports = {
  vouchers: {
    title: 'Import vouchers',
    limit: 'Up to 100,000 rows. Either all are imported, or none.',
    submit_one: 'Import {{total}} voucher',
    submit_other: 'Import {{total}} vouchers',
    imported_one: '{{total}} voucher imported',
    imported_other: '{{total}} vouchers imported',
  },
  flights: {
    title: 'Import schedule',
    subtitle: 'Departures from {{airport}}',
    limit: 'Up to 5,000 rows. Either all are imported, or none.',
    gate: 'Gate {{gate}}',
    submit_one: 'Import {{total}} flight',
    submit_other: 'Import {{total}} flights',
    imported_one: '{{total}} flight imported',
    imported_other: '{{total}} flights imported',
  },
  file: {
    none: 'A CSV file from any spreadsheet',
    choose: 'Choose file',
    chooseAnother: 'Choose another',
    checking: 'Checking every row…',
    tooLarge: '{{name}} is larger than {{limit}} MB. Remove unused columns, or split it.',
    unreadable: 'The file could not be read. Save it as “CSV UTF-8” and choose it again.',
  },
  guide: {
    title: 'Column headings',
    example: 'Example',
    required: 'Required',
  },
  columns: {
    code: {
      title: 'Code',
      hint: '4 to 40 letters or digits',
    },
    validTo: {
      title: 'Valid until',
      hint: 'The last day',
    },
    validFrom: {
      title: 'Valid from',
      hint: 'Without this column: today',
    },
    uses: {
      title: 'Uses',
      hint: 'Without this column: one visit',
    },
    flight: {
      title: 'Flight',
      hint: 'Airline code and number',
    },
    date: {
      title: 'Date',
      hint: 'The scheduled day',
    },
    time: {
      title: 'Time',
      hint: 'Scheduled, in local time',
    },
    estimated: {
      title: 'Estimated',
      hint: 'The new time of a delayed flight',
    },
    gate: {
      title: 'Gate',
      hint: 'A blank keeps the current gate',
    },
    status: {
      title: 'Status',
      hint: 'Scheduled, delayed, boarding, departed or cancelled',
    },
    from: {
      title: 'From',
      hint: 'Must be this lounge’s airport',
    },
    to: {
      title: 'To',
      hint: 'Three-letter airport code',
    },
  },
  preview: {
    ready_one: '{{total}} row is ready to import.',
    ready_other: '{{total}} rows are ready to import.',
    problems_one: '{{total}} problem found',
    problems_other: '{{total}} problems found',
    fixFile: 'Nothing was imported. Correct the file and choose it again.',
    chooseOrder: 'Say how the dates are written to continue.',
    ignored_one: 'This column is not imported: {{columns}}',
    ignored_other: 'These columns are not imported: {{columns}}',
    sample: 'First rows',
  },
  dateOrder: {
    question: 'How are the dates written?',
    dayFirst: 'Day first: 31/12/2027',
    monthFirst: 'Month first: 12/31/2027',
  },
  issueList: {
    file: 'File',
    row: 'Row {{rowNumber}}',
    more: 'And {{total}} more.',
  },
  issues: {
    missingColumn:
      'No column is headed “{{column}}”. Add the heading, and save the file as “CSV UTF-8”.',
    duplicateColumn: 'Two columns could be “{{column}}”. Remove or rename one.',
    noRows: 'The file has no rows to import.',
    tooManyRows: 'The file has more than {{value}} rows. Split it.',
    malformedRow:
      'A quotation mark is unclosed or misplaced, so the rest of the file can’t be read.',
    extraCells:
      'This row has more values than there are headings. Put a value that contains the separator in quotation marks.',
    missingValue: 'The cell is empty. Fill it in, or delete the row.',
    duplicateRow: '“{{value}}” repeats row {{otherRowNumber}}.',
    invalidDate: '“{{value}}” is not a date. Write it like 2027-12-31.',
    ambiguousDate: '“{{value}}” could be read two ways.',
    serialDate:
      '“{{value}}” is a spreadsheet’s day number. Format the column as a date and save again.',
    invalidTime: '“{{value}}” is not a time. Write it like 16:45.',
    ambiguousTime:
      'The clocks change at {{value}} on this day. Add the UTC offset, as in 01:30+01:00.',
    invalidCode:
      '“{{value}}” is not a code. Use 4 to 40 letters A–Z or digits; spaces and hyphens are ignored.',
    roundedCode:
      'The spreadsheet rounded this code to “{{value}}”. Format the column as text and export the original codes again.',
    existingCode: 'The voucher {{value}} already exists.',
    invalidUseCount: '“{{value}}” is not a number of uses. Write 0 to 1000, without separators.',
    endsBeforeStart: '“{{value}}” is before the voucher’s first day.',
    invalidFlightNo: '“{{value}}” is not a flight number. Write it like A7 412.',
    invalidAirport: '“{{value}}” is not a three-letter airport code.',
    otherAirport: 'This flight leaves from {{value}}, not from this lounge’s airport.',
    invalidGate: '“{{value}}” is not a gate. Write it like B32.',
    invalidStatus:
      '“{{value}}” is not a status. Use scheduled, delayed, boarding, departed or cancelled.',
  },
};
