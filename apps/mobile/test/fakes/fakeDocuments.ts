import type { Documents, FileRequest, PdfRequest } from '../../src/services/documents/documents';

export interface FakeDocuments extends Documents {
  sharedPdfs: PdfRequest[];
  sharedFiles: FileRequest[];
  /** Sets what the picker returns; null is a cancelled picker. `size` defaults to the byte count. */
  setPickedFile(file: { name: string; bytes: Uint8Array; size?: number } | null): void;
  /** While true, sharing and picking reject. */
  setFailing(isFailing: boolean): void;
}

export function createFakeDocuments(): FakeDocuments {
  const sharedPdfs: PdfRequest[] = [];
  const sharedFiles: FileRequest[] = [];
  let pickedFile: Parameters<FakeDocuments['setPickedFile']>[0] = null;
  let isFailing = false;

  function throwIfFailing() {
    if (isFailing) {
      throw new Error('Simulated documents failure');
    }
  }

  return {
    sharedPdfs,
    sharedFiles,
    setPickedFile(file) {
      pickedFile = file;
    },
    setFailing(value) {
      isFailing = value;
    },
    async sharePdf(request) {
      throwIfFailing();
      sharedPdfs.push(request);
    },
    async shareFile(request) {
      throwIfFailing();
      sharedFiles.push(request);
    },
    async pickFile() {
      throwIfFailing();
      if (!pickedFile) {
        return null;
      }
      const { name, bytes, size = bytes.length } = pickedFile;
      return { name, size, readBytes: async () => bytes };
    },
    deleteTemporaryFiles() {},
  };
}
