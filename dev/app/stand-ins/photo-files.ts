import type { PhotoFiles } from '@triada/app/ports/photo-files';

/** Keeps each directory in a cache of the browser's Cache Storage, which survives reloads. */
export const browserPhotoFiles: PhotoFiles = {
  openDirectory(directoryName) {
    async function writeFile(fileName: string, content: BlobPart): Promise<void> {
      const cache = await caches.open(directoryName);
      await cache.put(`/${fileName}`, new Response(new Blob([content], { type: 'image/jpeg' })));
    }

    function findFile(fileName: string): Promise<Response | undefined> {
      return caches.match(`/${fileName}`, { cacheName: directoryName });
    }

    return {
      writeFile,
      async importFile(temporaryUri, fileName) {
        const response = await fetch(temporaryUri);
        await writeFile(fileName, await response.blob());
        URL.revokeObjectURL(temporaryUri);
      },
      async readFile(fileName) {
        const file = await findFile(fileName);
        return file ? new Uint8Array(await file.arrayBuffer()) : null;
      },
      async findFileUri(fileName) {
        const file = await findFile(fileName);
        return file ? URL.createObjectURL(await file.blob()) : null;
      },
      async deleteFile(fileName) {
        const cache = await caches.open(directoryName);
        await cache.delete(`/${fileName}`);
      },
    };
  },
  async deleteDirectory(directoryName) {
    await caches.delete(directoryName);
  },
  deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};
