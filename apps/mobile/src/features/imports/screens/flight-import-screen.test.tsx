import { screen, waitFor } from '@testing-library/react-native';

import { buildFlight, createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { FlightImportScreen } from './flight-import-screen';

const PREVIEW_ROUTE = 'POST /lounges/:id/flights/import/preview';
const IMPORT_ROUTE = 'POST /lounges/:id/flights/import';
const CLEAN_PREVIEW = {
  rowCount: 1200,
  issueCount: 0,
  issues: [] as object[],
  ignoredColumns: [] as string[],
  sampleRows: [buildFlight({ sched: '2027-05-12T15:45:00Z', estimated: null })],
};

function buildFailedPreview(code: string, value: string) {
  const issue = { code, value, rowNumber: 4, column: 'date', otherRowNumber: null };
  return { ...CLEAN_PREVIEW, issueCount: 1, issues: [issue] };
}

async function chooseFile(preview: object = CLEAN_PREVIEW, text = 'flight,date,time') {
  const server = createFakeServer({ role: 'supervisor' });
  server.on(PREVIEW_ROUTE, () => preview);
  server.on(IMPORT_ROUTE, { rowCount: 1200 });
  const { device } = await renderScreen(<FlightImportScreen />, { server });
  device.setPickedFile({ name: 'may.csv', text });
  await pressControl('Choose file');
  return server;
}

test('previews rows in the lounge’s time and imports nothing yet', async () => {
  const server = await chooseFile();

  expect(await screen.findByText('16:45')).toBeOnTheScreen();
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('imports the previewed file', async () => {
  await chooseFile();

  await pressControl('Import 1,200 flights');

  expect(await screen.findByText('1,200 flights imported')).toBeOnTheScreen();
});

test('names the row and cause of an issue, and offers no import', async () => {
  await chooseFile(buildFailedPreview('invalidDate', 'soon'));

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText(/“soon” is not a date/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('imports ambiguous dates in the chosen order', async () => {
  const server = await chooseFile(buildFailedPreview('ambiguousDate', '05/06/2027'));
  await screen.findByText('Row 4');
  server.on(PREVIEW_ROUTE, CLEAN_PREVIEW);

  await pressControl(/Month first/, 'radio');
  await pressControl('Import 1,200 flights');

  await waitFor(() =>
    expect(server.getRequests(IMPORT_ROUTE)).toMatchObject([{ body: { dateOrder: 'monthFirst' } }]),
  );
});

test('names the columns that are not imported', async () => {
  await chooseFile({ ...CLEAN_PREVIEW, ignoredColumns: ['Aircraft', 'Stand'] });

  expect(await screen.findByText(/not imported: Aircraft and Stand/)).toBeOnTheScreen();
});

test('a rejected import shows the current issues', async () => {
  const server = await chooseFile();
  await screen.findByText('First rows');
  server.on(IMPORT_ROUTE, () => errorResponse(422, 'importRejected'));
  server.on(PREVIEW_ROUTE, buildFailedPreview('invalidDate', 'soon'));

  await pressControl('Import 1,200 flights');

  expect(await screen.findByText('1 problem found')).toBeOnTheScreen();
});

test('a failed check can be retried without choosing the file again', async () => {
  const server = await chooseFile(errorResponse(500, 'internalError'));
  await screen.findByText(/could not be completed/);
  server.on(PREVIEW_ROUTE, CLEAN_PREVIEW);

  await pressControl('Retry');

  expect(await screen.findByText('1,200 rows are ready to import.')).toBeOnTheScreen();
});

test('refuses an oversized file without sending it', async () => {
  const server = await chooseFile(CLEAN_PREVIEW, 'x'.repeat(15_000_001));

  expect(await screen.findByText(/may.csv is larger than 15 MB/)).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});
