export interface PdfRequest {
  /** A complete page without `@page` rules: the service sets the paper and its margins. */
  html: string;
  fileName: string;
}

export interface FileRequest {
  bytes: Uint8Array;
  fileName: string;
  mimeType: string;
}

export interface PickedFile {
  name: string;
  /** In bytes. Known before the content is read, so that a large file can be refused at once. */
  size: number;
  /** Can be called once. */
  readBytes(): Promise<Uint8Array>;
}

export interface Documents {
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  sharePdf(request: PdfRequest): Promise<void>;
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  shareFile(request: FileRequest): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every copy that sharing or picking has left in the cache. */
  deleteTemporaryFiles(): void;
}
