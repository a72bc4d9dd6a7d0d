export interface SharedFile {
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** A caption. Some target apps ignore it. */
  text?: string;
}

/** Hands content to other apps. Each call also resolves if the user cancels. */
export interface Share {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the chat with `phone` (E.164) with `text` as a draft, or the share sheet if WhatsApp is missing. */
  openWhatsApp(phone: string, text: string): Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. */
  deleteSharedFiles(): void;
}
