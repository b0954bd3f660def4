export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/calendar' | 'text/csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

/** How files and texts leave and enter the app. */
export interface FileService {
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to `copied` if the text went to the clipboard instead of a share sheet. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the temporary copies of shared and picked files, on platforms that make them. */
  deleteCopies?(): Promise<void>;
}
