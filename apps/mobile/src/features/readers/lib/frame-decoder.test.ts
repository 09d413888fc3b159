import fc from 'fast-check';

import { createFrameDecoder, FRAME_IDLE_TIMEOUT_MS, MAX_FRAME_BYTES } from './frame-decoder';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));

function createDecoder() {
  const reads: string[] = [];
  return { reads, ...createFrameDecoder((text) => reads.push(text)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores every read, wherever the chunks are split', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'M1/ az09>^Ñé李'), maxLength: 400, size: 'max' })
    .filter((value) => value.trim() !== '');
  const frames = fc.array(fc.tuple(text, fc.constantFrom('\r', '\n', '\r\n', '\t', '\x03')));
  const chunkSizes = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 });

  const property = fc.property(frames, chunkSizes, (sentFrames, sizes) => {
    const { reads, pushChunk } = createDecoder();
    const bytes = encodeText(sentFrames.flat().join(''));
    for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
      const size = sizes[index % sizes.length];
      pushChunk(bytes.slice(offset, offset + size));
      offset += size;
    }
    expect(reads).toEqual(sentFrames.map(([sentText]) => sentText));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('delivers a read intact after arbitrary bytes and a pause', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 200 }), (noise) => {
    const { reads, pushChunk } = createDecoder();
    pushChunk(noise);
    jest.advanceTimersByTime(FRAME_IDLE_TIMEOUT_MS);
    pushChunk(encodeText('HALOSINGLE\r'));
    expect(reads.at(-1)).toBe('HALOSINGLE');
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('ends a read without a terminator at the idle timeout after its last chunk', () => {
  const { reads, pushChunk } = createDecoder();

  pushChunk(encodeText('HALO'));
  jest.advanceTimersByTime(FRAME_IDLE_TIMEOUT_MS - 1);
  pushChunk(encodeText('SINGLE'));
  jest.advanceTimersByTime(FRAME_IDLE_TIMEOUT_MS);

  expect(reads).toEqual(['HALOSINGLE']);
});

test('reads invalid UTF-8 as ISO 8859-1', () => {
  const { reads, pushChunk } = createDecoder();

  pushChunk(Uint8Array.from(Buffer.from('MUÑOZ\r', 'latin1')));

  expect(reads).toEqual(['MUÑOZ']);
});

test('discards an oversized frame and delivers the next', () => {
  const { reads, pushChunk } = createDecoder();

  pushChunk(encodeText(`${'A'.repeat(MAX_FRAME_BYTES + 1)}\rHALOSINGLE\r`));

  expect(reads).toEqual(['HALOSINGLE']);
});
