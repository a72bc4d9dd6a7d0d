import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import ShareSheet from 'react-native-share';
import type { Share } from '../ports/share';

/** On Android, react-native-share's file provider serves the cache directory but not the documents. */
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function shareText(text: string): Promise<void> {
  await ShareSheet.open({ message: text, failOnCancel: false });
}

export const nativeShare: Share = {
  shareText,

  async shareFile({ fileName, mimeType, bytes, text }) {
    // The file outlives this call, because the target app may read it after the sheet has closed.
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await ShareSheet.open({ url: file.uri, type: mimeType, message: text, failOnCancel: false });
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
