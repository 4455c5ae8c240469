import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Documents } from './documents';
import { addPageRule, PDF_PAGE } from './pdfPage';

const TEMPORARY_DIRECTORY_NAME = 'documents';
/** On Android the receiving app may read the file after the share sheet has closed. */
const ANDROID_RETENTION_MS = 10 * 60_000;

function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

function getPrintOptions(html: string): FilePrintOptions {
  const { width, height, margin } = PDF_PAGE;
  return Platform.OS === 'ios'
    ? { html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } }
    : { html: addPageRule(html), width, height, textZoom: 100 };
}

async function shareTemporaryFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  const directory = createTemporaryDirectory();
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  } finally {
    if (Platform.OS === 'android') {
      setTimeout(() => deleteDirectory(directory), ANDROID_RETENTION_MS);
    } else {
      deleteDirectory(directory);
    }
  }
}

export const deviceDocuments: Documents = {
  sharePdf: ({ html, fileName }) =>
    shareTemporaryFile(fileName, 'application/pdf', async (file) => {
      const { uri } = await printToFileAsync(getPrintOptions(html));
      await new File(uri).move(file);
    }),

  shareFile: ({ bytes, fileName, mimeType }) =>
    shareTemporaryFile(fileName, mimeType, (file) => {
      file.create();
      file.write(bytes);
    }),

  async pickFile() {
    // No type filter: file providers report CSV and zip files under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) {
      return null;
    }
    const directory = createTemporaryDirectory();
    const file = new File(directory, 'picked');
    await new File(asset.uri).move(file);
    return {
      name: asset.name,
      size: file.size,
      readBytes: () => file.bytes().finally(() => deleteDirectory(directory)),
    };
  },

  deleteTemporaryFiles: () => deleteDirectory(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME)),
};
