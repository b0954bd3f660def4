import * as v from 'valibot';

import {
  appDataSchema,
  EMPTY_DATA,
  FORMAT_VERSION,
  type AppData,
  type RecordName,
} from './appData';

export type DecodeProblem = 'invalid' | 'newerVersion';
export type DecodedRecord<Name extends RecordName> =
  { value: AppData[Name] } | { problem: DecodeProblem };

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    data: v.optional(v.unknown()),
  }),
);

export function getStorageKey(name: RecordName): string {
  return `langfrei.${name}`;
}

/**
 * Null for an empty record. Throws if `value` fails its schema, because it could not be read back.
 */
export function encodeRecord<Name extends RecordName>(
  name: Name,
  value: AppData[Name],
): string | null {
  if (value === EMPTY_DATA[name]) return null;
  return JSON.stringify({
    version: FORMAT_VERSION,
    data: v.parse(appDataSchema.entries[name], value),
  });
}

export function decodeRecord<Name extends RecordName>(
  name: Name,
  text: string | null,
): DecodedRecord<Name> {
  if (text === null) return { value: EMPTY_DATA[name] };
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { problem: 'invalid' };
  if (envelope.output.version > FORMAT_VERSION) return { problem: 'newerVersion' };

  const record = v.safeParse(appDataSchema.entries[name], envelope.output.data, {
    abortEarly: true,
  });
  return record.success ? { value: record.output as AppData[Name] } : { problem: 'invalid' };
}
