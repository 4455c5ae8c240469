import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const DATA_DIRECTORY = new URL('../../../data/food/', import.meta.url);

/** Returns the absolute path of a file inside an installed package, without importing its code. */
export const resolvePackageFile = createRequire(import.meta.url).resolve;

export async function listDataFiles(directory: string): Promise<string[]> {
  return (await readdir(new URL(directory, DATA_DIRECTORY))).sort();
}

/** Reads `|`-separated rows, in the groups that blank lines form. `#` starts a comment line. */
export async function readRowGroups(path: string): Promise<string[][][]> {
  const text = await readFile(new URL(path, DATA_DIRECTORY), 'utf8');
  return text.split(/\n\s*\n/).map((group) =>
    group
      .split('\n')
      .filter((line) => line.trim() !== '' && !line.startsWith('#'))
      .map((line) => line.split('|').map((cell) => cell.trim())),
  );
}

export async function readRows(path: string): Promise<string[][]> {
  return (await readRowGroups(path)).flat();
}

export function splitList(cell: string): string[] {
  return cell
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}
