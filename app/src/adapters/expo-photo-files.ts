import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../ports/photo-files';

function getDirectory(directoryName: string): Directory {
  return new Directory(Paths.document, 'photos', directoryName);
}

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const expoPhotoFiles: PhotoFiles = {
  openDirectory(directoryName) {
    const directory = getDirectory(directoryName);

    function findFile(fileName: string): File | null {
      const file = new File(directory, fileName);
      return file.exists ? file : null;
    }

    async function importFile(temporaryUri: string, fileName: string): Promise<void> {
      directory.create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(new File(directory, fileName), { overwrite: true });
    }

    return {
      importFile,
      async writeFile(fileName, bytes) {
        const temporaryFile = new File(Paths.cache, randomUUID());
        temporaryFile.create();
        temporaryFile.write(bytes);
        await importFile(temporaryFile.uri, fileName);
      },
      readFile: async (fileName) => (await findFile(fileName)?.bytes()) ?? null,
      findFileUri: (fileName) => Promise.resolve(findFile(fileName)?.uri ?? null),
      deleteFile: (fileName) => deleteIfExists(new File(directory, fileName)),
    };
  },

  deleteDirectory: (directoryName) => deleteIfExists(getDirectory(directoryName)),

  async deleteTemporaryFile(uri) {
    // A URI outside the app's cache could be the user's original.
    if (uri.startsWith(Paths.cache.uri)) await deleteIfExists(new File(uri));
  },
};
