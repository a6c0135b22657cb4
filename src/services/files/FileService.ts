export interface PickedFile {
  name: string;
  /** Known before reading, so that a size limit can refuse the file at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  /** An iterable is written part by part, so that a large file is never held in memory whole. */
  content: Uint8Array | AsyncIterable<Uint8Array>;
}

export interface PrintDocument {
  title: string;
  /** Complete HTML pages for A4 portrait: one, or several if one would exceed the print engine's `maxBytes`. */
  renderVolumes(maxBytes: number): string[];
}

export interface FileService {
  /** Offers every file type. Resolves to no files when the user cancels. */
  pickFiles(options?: { allowMultiple?: boolean }): Promise<PickedFile[]>;
  /** Opens the share sheet on a phone; downloads in a browser. */
  shareFile(file: OutputFile): Promise<void>;
  /** Shares a PDF, or a ZIP of one PDF per volume, on a phone; opens the print dialog in a browser. */
  printDocument(document: PrintDocument): Promise<void>;
}

/** Replaces the characters that Windows, iOS or Android reject in a file name. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\u0000-\u001f]/g, '_');
}
