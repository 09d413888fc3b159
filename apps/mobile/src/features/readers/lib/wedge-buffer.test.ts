import { createWedgeBuffer, WEDGE_IDLE_TIMEOUT_MS } from './wedge-buffer';

function createBuffer() {
  const reads: string[] = [];
  const buffer = createWedgeBuffer({ onRead: (text) => reads.push(text), clearInput: jest.fn() });
  function submitText(text: string) {
    buffer.update(text);
    buffer.flush();
  }
  return { reads, buffer, submitText };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers a read once, with its inner spaces', () => {
  const { reads, submitText } = createBuffer();

  submitText('M1LUND/HENRIK   E');
  jest.runAllTimers();

  expect(reads).toEqual(['M1LUND/HENRIK   E']);
});

test('delivers a read without a terminator after the idle timeout', () => {
  const { reads, buffer } = createBuffer();

  buffer.update('HALO');
  jest.advanceTimersByTime(WEDGE_IDLE_TIMEOUT_MS - 1);
  buffer.update('HALO42');
  jest.advanceTimersByTime(WEDGE_IDLE_TIMEOUT_MS);

  expect(reads).toEqual(['HALO42']);
});

test('separates two quick scans if the input was not cleared in time', () => {
  const { reads, submitText } = createBuffer();

  submitText('FIRST');
  submitText('FIRSTSECOND');

  expect(reads).toEqual(['FIRST', 'SECOND']);
});

test('separates two quick scans if a slow render delays the second', () => {
  const { reads, submitText } = createBuffer();

  submitText('FIRST');
  jest.advanceTimersByTime(2000);
  submitText('FIRSTSECOND');

  expect(reads).toEqual(['FIRST', 'SECOND']);
});

test('delivers the same text again after the input was cleared', () => {
  const { reads, submitText } = createBuffer();

  submitText('FIRST');
  submitText('FIRST');

  expect(reads).toEqual(['FIRST', 'FIRST']);
});

test('splits reads at terminators inside the text', () => {
  const { reads, submitText } = createBuffer();

  submitText('FIRST\r\nSECOND\tTHIRD');

  expect(reads).toEqual(['FIRST', 'SECOND', 'THIRD']);
});

test('ignores a lone Enter', () => {
  const { reads, buffer, submitText } = createBuffer();

  buffer.flush();
  submitText('FIRST');
  buffer.flush();

  expect(reads).toEqual(['FIRST']);
});
