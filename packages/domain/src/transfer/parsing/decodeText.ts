import { ImportError } from '../importError';

/** Decodes UTF-8 and drops a byte-order mark. On Hermes, Expo provides `TextDecoder`. */
export function decodeText(bytes: Uint8Array, path?: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({ code: 'notUtf8', path });
  }
}
