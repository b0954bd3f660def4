import * as v from 'valibot';

import type { PickedFile, TextFile } from './files';
import { updateProfile } from '../account/account';
import { profileSchema, type AdConsent } from '../account/profile';
import { getLocalDate } from '../calendar/dates';
import { appDataSchema, FORMAT_VERSION } from '../storage/appData';

export const MAX_BACKUP_MEGABYTES = 20;

const BACKUP_FORMAT = 'langfrei-backup';

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerHeaderSchema = v.object({ version: v.pipe(v.number(), v.minValue(FORMAT_VERSION + 1)) });

const backupSchema = v.object({
  ...headerSchema.entries,
  version: v.literal(FORMAT_VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  data: v.object({ ...v.omit(appDataSchema, ['purchase']).entries, profile: profileSchema }),
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupData = Backup['data'];

export interface BackupProblem {
  id: 'tooLarge' | 'unreadable' | 'empty' | 'damaged' | 'foreign' | 'newerVersion' | 'invalidValue';
  /** For `invalidValue`: the dot path of the first invalid value. */
  path?: string;
}

export type BackupResult = { backup: Backup } | { problem: BackupProblem };

export function createBackupFile(data: BackupData, now: Date): TextFile {
  const { years, entries, scenarios, results, preferences } = data;
  // Consent is given per device, so it does not travel. JSON.stringify drops undefined values.
  const profile = { ...data.profile, adConsent: undefined };
  const backup = {
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    createdAt: now.toISOString(),
    data: { profile, years, entries, scenarios, results, preferences },
  };
  return {
    name: `langfrei-backup-${getLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup, null, 2),
  };
}

export function parseBackup(text: string): BackupResult {
  // String.prototype.trim also removes a byte-order mark.
  const trimmed = text.trim();
  if (trimmed === '') return { problem: { id: 'empty' } };

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), trimmed);
  if (!json.success)
    return { problem: { id: trimmed.includes(BACKUP_FORMAT) ? 'damaged' : 'foreign' } };
  if (!v.is(headerSchema, json.output)) return { problem: { id: 'foreign' } };
  if (v.is(newerHeaderSchema, json.output)) return { problem: { id: 'newerVersion' } };

  const result = v.safeParse(backupSchema, json.output, { abortEarly: true });
  if (result.success) return { backup: result.output };
  return { problem: { id: 'invalidValue', path: v.getDotPath(result.issues[0]) ?? '' } };
}

export async function readBackup(file: PickedFile): Promise<BackupResult> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) return { problem: { id: 'tooLarge' } };
  return parseBackup(await file.readText());
}

/** The records to store. Entries are recounted, because the file may have been edited. */
export function getRestoredData({ data }: Backup, adConsent: AdConsent): BackupData {
  return { ...data, ...updateProfile(data, { adConsent }) };
}
