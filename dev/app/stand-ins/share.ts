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

/** Lists what would have been shared in the development panel, and downloads files. */
export const browserShare: Share = {
  shareText: (text) => recordShare({ text }),
  openWhatsApp: (phone, text) => recordShare({ phone, text }),
  shareFile({ fileName, mimeType, bytes, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    return recordShare({ fileName, text });
  },
  deleteSharedFiles: () => sessionStorage.removeItem(STORAGE_KEY),
};
