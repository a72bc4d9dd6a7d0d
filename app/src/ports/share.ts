export interface SharedFile {
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** A caption. Some target apps ignore it. */
  text?: string;
}

export interface SharedDownload extends Pick<SharedFile, 'fileName' | 'mimeType'> {
  url: string;
  accessToken: string;
  signal: AbortSignal;
  onProgress: (downloadedBytes: number) => void;
}

/** Hands content to other apps. Each call also resolves if the user cancels. */
export interface Share {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Streams a file from the API to disk, and shares it. Rejects with an `ApiError` or a `NetworkError`. */
  shareDownload(download: SharedDownload): Promise<void>;
  /** Opens the chat with `phone` (E.164) with `text` as a draft, or the share sheet if WhatsApp is missing. */
  openWhatsApp(phone: string, text: string): Promise<void>;
  /** Deletes the copies that `shareFile` and `shareDownload` left on the device. */
  deleteSharedFiles(): void;
}
