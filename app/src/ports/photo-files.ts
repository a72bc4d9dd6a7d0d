/** A flat directory that survives restarts. It is created by the first write. */
export interface FileDirectory {
  /** Moves a temporary file, such as the picker's, into the directory. */
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  /** Atomic: a reader never sees a partial file. */
  writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns null if the file doesn't exist. */
  readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Returns null if the file doesn't exist. The URI is valid only until the app restarts. */
  findFileUri(fileName: string): Promise<string | null>;
  deleteFile(fileName: string): Promise<void>;
}

/** The device's photo files, in one directory per account. Deleting what doesn't exist does nothing. */
export interface PhotoFiles {
  openDirectory(directoryName: string): FileDirectory;
  deleteDirectory(directoryName: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
}
