/** A file of the zip, whose text is produced a range of rows at a time. */
export interface ExportFile {
  path: string;
  rowCount: number;
  /** The texts of consecutive ranges, joined, are the whole file. `endIndex` is exclusive. */
  formatRows(startIndex: number, endIndex: number): string;
}
