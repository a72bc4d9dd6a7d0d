import type { PhotoFiles } from '@triada/app/ports/photo-files';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export function encodeDataUri(jpeg: Uint8Array): string {
  return DATA_URI_PREFIX + Buffer.from(jpeg).toString('base64');
}

/** Photo files for devices that run in Node. Every URI is a data URI. */
export function createMemoryPhotoFiles(): PhotoFiles {
  const directoriesByName = new Map<string, Map<string, string>>();

  return {
    openDirectory(directoryName) {
      const urisByFileName = directoriesByName.get(directoryName) ?? new Map<string, string>();
      directoriesByName.set(directoryName, urisByFileName);

      function importFile(uri: string, fileName: string): Promise<void> {
        urisByFileName.set(fileName, uri);
        return Promise.resolve();
      }

      return {
        importFile,
        writeFile: (fileName, bytes) => importFile(encodeDataUri(bytes), fileName),
        readFile(fileName) {
          const base64 = urisByFileName.get(fileName)?.slice(DATA_URI_PREFIX.length);
          return Promise.resolve(base64 === undefined ? null : Buffer.from(base64, 'base64'));
        },
        findFileUri: (fileName) => Promise.resolve(urisByFileName.get(fileName) ?? null),
        deleteFile(fileName) {
          urisByFileName.delete(fileName);
          return Promise.resolve();
        },
      };
    },
    deleteDirectory(directoryName) {
      directoriesByName.delete(directoryName);
      return Promise.resolve();
    },
    deleteTemporaryFile: () => Promise.resolve(),
  };
}
