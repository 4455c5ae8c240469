import { unzipSync, type UnzipFileInfo } from 'fflate';
import { sumNumbers } from '../../common';
import { IMPORT_LIMITS, ImportError } from '../importError';
import { decodeText } from './decodeText';

const ZIP_SIGNATURE = [0x50, 0x4b];
const MAX_EXPANSION_FACTOR = 1.2;
const MAX_OVERHEAD_BYTES = 64;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

export interface ZipArchive {
  /** With forward slashes, and without macOS metadata. */
  paths: string[];
  readText(path: string): string;
}

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Archives made by some Windows tools separate directories with backslashes. */
function getEntryPath({ name }: UnzipFileInfo): string {
  return name.replace(/\\/g, '/');
}

/** Deflate barely expands data. fflate would cut such an entry at its declared size, silently. */
function isSizeUnderstated({ size, originalSize }: UnzipFileInfo): boolean {
  return size > originalSize * MAX_EXPANSION_FACTOR + MAX_OVERHEAD_BYTES;
}

function inflateEntries(
  bytes: Uint8Array,
  filter: (entry: UnzipFileInfo) => boolean,
): Uint8Array[] {
  try {
    return Object.values(unzipSync(bytes, { filter }));
  } catch {
    throw new ImportError({ code: 'damagedArchive' });
  }
}

/**
 * Checks the unpacked size from the zip's directory, before anything is inflated. fflate allocates
 * no more for an entry than the directory declares.
 */
export function openZipArchive(bytes: Uint8Array): ZipArchive {
  const entries: UnzipFileInfo[] = [];
  inflateEntries(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  if (sumNumbers(entries.map((entry) => entry.originalSize)) > IMPORT_LIMITS.unpackedBytes) {
    throw new ImportError({ code: 'unpackedTooLarge' });
  }
  if (entries.some(isSizeUnderstated)) {
    throw new ImportError({ code: 'damagedArchive' });
  }

  return {
    paths: entries.map(getEntryPath).filter((path) => !MACOS_METADATA_PATTERN.test(path)),
    readText(path) {
      const [content] = inflateEntries(bytes, (entry) => getEntryPath(entry) === path);
      if (!content) {
        throw new ImportError({ code: 'missingFile', path });
      }
      return decodeText(content, path);
    },
  };
}

/** Finds the file named `fileName`, in any letter case, at the root or in a wrapping directory. */
export function findPath({ paths }: ZipArchive, fileName: string): string | undefined {
  return paths.find((path) => `/${path}`.toLowerCase().endsWith(`/${fileName.toLowerCase()}`));
}

/** Returns `a/b/` for `a/b/c.csv`, and an empty string for a file at the root. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}
