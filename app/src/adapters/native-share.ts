import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform, Share as CoreShareSheet } from 'react-native';
import FileShareSheet from 'react-native-share';
import { createDownloadError } from '../api/download-error';
import type { Share } from '../ports/share';

/** On Android, react-native-share's file provider serves the cache directory but not the documents. */
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** expo-file-system reports the status of a refused download only in the error's message. */
function parseHttpStatus(error: unknown): number | undefined {
  const match = /response has status:? (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : undefined;
}

async function shareText(text: string): Promise<void> {
  await CoreShareSheet.share({ message: text });
}

/**
 * React Native shares files only on iOS. There, react-native-share can also dismiss the modal that it was
 * presented from, which React would still consider open.
 */
async function openFileShareSheet(url: string, mimeType: string, message?: string): Promise<void> {
  if (Platform.OS === 'ios') await CoreShareSheet.share({ url, message });
  else await FileShareSheet.open({ url, type: mimeType, message, failOnCancel: false });
}

export const nativeShare: Share = {
  shareText,

  async shareFile({ fileName, mimeType, bytes, text }) {
    // The file outlives this call, because the target app may read it after the sheet has closed.
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await openFileShareSheet(file.uri, mimeType, text);
  },

  async shareDownload({ url, accessToken, fileName, mimeType, signal, onProgress }) {
    // A download can be large, so only the latest is kept.
    const directory = new Directory(getShareDirectory(), 'download');
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });

    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers: { authorization: `Bearer ${accessToken}` },
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).catch((error: unknown) => {
      throw createDownloadError(parseHttpStatus(error), error);
    });
    await openFileShareSheet(file.uri, mimeType);
  },

  async openWhatsApp(phone, text) {
    const url = `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(text)}`;
    // openURL rejects if no installed app handles the scheme.
    await Linking.openURL(url).catch(() => shareText(text));
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
