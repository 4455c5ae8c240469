import type { Documents, PickedFile } from '../../src/services/documents/documents';
import { addPageRule } from '../../src/services/documents/pdfPage';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function describeFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserDocuments: Documents = {
  // A page cannot print to a file, so the download is the HTML that a phone would print.
  async sharePdf({ html, fileName }) {
    downloadBlob(new Blob([addPageRule(html)], { type: 'text/html' }), `${fileName}.html`);
  },

  async shareFile({ bytes, fileName, mimeType }) {
    downloadBlob(new Blob([new Uint8Array(bytes)], { type: mimeType }), fileName);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  deleteTemporaryFiles: () => undefined,
};
