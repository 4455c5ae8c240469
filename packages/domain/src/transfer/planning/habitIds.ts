import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { strToU8 } from 'fflate';
import type { ImportAccount } from './importPlan';

/**
 * Returns a name-based UUID (version 8), so that every device gives an imported habit the same id.
 * Changing the derivation would make a file that was imported before add its habits again.
 */
export function deriveUuid(name: string): string {
  const hex = bytesToHex(sha256(strToU8(name)));
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}

/** A deleted habit's id can never be used again, so each deletion moves on to a derived one. */
export function getUsableHabitId(id: string, account: ImportAccount): string {
  let usableId = id;
  while (account.isDeleted('habits', usableId)) {
    usableId = deriveUuid(usableId);
  }
  return usableId;
}
