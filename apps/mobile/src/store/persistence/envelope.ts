import { z } from 'zod';

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function serializeEnvelope(version: number, data: unknown): string {
  return JSON.stringify({ version, data });
}

/** Returns the data in `text`, or undefined if it is damaged or was written as another version. */
export function parseEnvelope(version: number, text: string | null): unknown {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text ?? ''));
    return envelope.version === version ? envelope.data : undefined;
  } catch {
    return undefined;
  }
}
