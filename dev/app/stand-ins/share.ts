import { createDownloadError } from '@triada/app/api/download-error';
import type { Share } from '@triada/app/ports/share';

const STORAGE_KEY = 'shares';

export const SHARE_EVENT = 'dev-share';

export interface ShareEntry {
  text?: string;
  phone?: string;
  fileName?: string;
}

/** Newest first. Browser tests read the same session storage key. */
export function listShares(): ShareEntry[] {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]') as ShareEntry[];
}

function recordShare(entry: ShareEntry): Promise<void> {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify([entry, ...listShares()]));
  dispatchEvent(new Event(SHARE_EVENT));
  return Promise.resolve();
}

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

function throwConnectionError(cause: unknown): never {
  throw createDownloadError(undefined, cause);
}

/** Lists what would have been shared in the development panel, and downloads files. */
export const browserShare: Share = {
  shareText: (text) => recordShare({ text }),
  openWhatsApp: (phone, text) => recordShare({ phone, text }),
  shareFile({ fileName, mimeType, bytes, text }) {
    saveBlob(new Blob([bytes], { type: mimeType }), fileName);
    return recordShare({ fileName, text });
  },
  async shareDownload({ url, accessToken, fileName, signal, onProgress }) {
    const headers = { authorization: `Bearer ${accessToken}` };
    const response = await fetch(url, { headers, signal }).catch(throwConnectionError);
    if (!response.ok) throw createDownloadError(response.status);
    const blob = await response.blob().catch(throwConnectionError);
    onProgress(blob.size);
    saveBlob(blob, fileName);
    await recordShare({ fileName });
  },
  deleteSharedFiles: () => sessionStorage.removeItem(STORAGE_KEY),
};
