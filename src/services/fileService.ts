export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Opens the document picker. Resolves to null when the user cancels it. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `json` to a file and opens the share sheet. Resolves also when the user cancels it. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
}
