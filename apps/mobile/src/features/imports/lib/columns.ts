/** An example value for each column, by the name that the server reports in issues. */
export const COLUMN_EXAMPLES = {
  code: 'HV-7K2M-9QXA',
  validTo: '2027-12-31',
  validFrom: '2027-01-01',
  uses: '1',
  flight: 'A7 412',
  date: '2027-05-12',
  time: '16:45',
  estimated: '17:10',
  gate: 'B32',
  status: 'delayed',
  from: 'LHR',
  to: 'JFK',
};

export type ColumnName = keyof typeof COLUMN_EXAMPLES;

export function isColumnName(name: string | null): name is ColumnName {
  return name !== null && name in COLUMN_EXAMPLES;
}
