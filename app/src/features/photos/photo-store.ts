import { ApiError } from '@triada/domain/api/api-error';
import { IMAGE_ERRORS } from '@triada/domain/photos/endpoints';
import { getPhotoFileName, PHOTO_SIZES, type PhotoSize } from '@triada/domain/photos/photo';
import { Mutex } from 'async-mutex';
import type { ApiConnection } from '../../api/send-request';
import type { FileDirectory, PhotoFiles } from '../../ports/photo-files';
import type { Session } from '../../sync/session';
import { createPhotoClient, type PhotoClient } from './photo-client';
import { insertPhoto, listPhotoIds, type UploadStatus } from './photo-index';

/** The account's photos on this device. Records decide what is uploaded, downloaded and deleted. */
export class PhotoStore {
  private readonly directory: FileDirectory;
  private readonly client: PhotoClient;
  private readonly uploadMutex = new Mutex();
  private readonly prefetchMutex = new Mutex();
  /** Whether to ask the server which photos it lacks. A restored server makes the device pull every record. */
  private shouldCheckServer = true;

  constructor(
    private readonly session: Session,
    ports: { apiConnection: ApiConnection; photoFiles: PhotoFiles },
  ) {
    this.directory = ports.photoFiles.openDirectory(session.databaseName);
    this.client = createPhotoClient(ports.apiConnection, session.api, session.state.getState().account.id);
    session.store.subscribe(({ origin, records }) => {
      this.shouldCheckServer ||= origin === 'server' && records.some((record) => record.data?.photoId);
    });
  }

  /** Moves a new photo's JPEGs to durable storage. It is uploaded once a record's `photoId` references it. */
  async addPhoto(photoId: string, temporaryUris: Record<PhotoSize, string>): Promise<void> {
    await insertPhoto(this.session.database, photoId, 'unsent');
    for (const size of PHOTO_SIZES) {
      await this.directory.importFile(temporaryUris[size], getPhotoFileName(photoId, size));
    }
  }

  /** Returns null if this device has no such file. */
  readPhoto(photoId: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer> | null> {
    return this.directory.readFile(getPhotoFileName(photoId, size));
  }

  /** Returns the URI of the local file, downloading it first if necessary. */
  async loadPhotoUri(photoId: string, size: PhotoSize): Promise<string | null> {
    const fileName = getPhotoFileName(photoId, size);
    const uri = await this.directory.findFileUri(fileName);
    if (uri !== null) return uri;

    const jpeg = await this.client.downloadPhoto(photoId, size);
    await insertPhoto(this.session.database, photoId, 'sent');
    await this.directory.writeFile(fileName, jpeg);
    return this.directory.findFileUri(fileName);
  }

  /** Uploads the photos of confirmed records that the server lacks. Safe to interrupt at any point. */
  uploadPhotos(): Promise<void> {
    return this.uploadMutex.runExclusive(async () => {
      if (this.shouldCheckServer) await this.requeueMissingPhotos();
      for (const photoId of await listPhotoIds(this.session.database, 'uploadable')) {
        await this.uploadPhoto(photoId);
      }
    });
  }

  async synchronizePhotos(): Promise<void> {
    await this.deletePhotos('released');
    await this.uploadPhotos();
    await this.prefetchMutex.runExclusive(() => this.prefetchThumbnails());
  }

  /** Pass 'abandoned' only at start, before any screen can hold an unsaved photo. */
  async deletePhotos(filter: 'released' | 'abandoned'): Promise<void> {
    for (const photoId of await listPhotoIds(this.session.database, filter)) {
      for (const size of PHOTO_SIZES) await this.directory.deleteFile(getPhotoFileName(photoId, size));
      await this.session.database.executeStatement('delete from photos where id = ?', [photoId]);
    }
  }

  private async uploadPhoto(photoId: string): Promise<void> {
    const jpeg = await this.readPhoto(photoId, 'full');
    if (!jpeg) return this.setStatus(photoId, 'refused');

    try {
      await this.client.uploadPhoto(photoId, jpeg);
      await this.setStatus(photoId, 'sent');
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code in IMAGE_ERRORS) return this.setStatus(photoId, 'refused');
      // After `not_found`, the next record sync either pulls the record's deletion or restores the record.
      if (error.code !== 'not_found') throw error;
    }
  }

  private async requeueMissingPhotos(): Promise<void> {
    // Cleared first, so that a pull during the request causes another check.
    this.shouldCheckServer = false;
    try {
      for (const photoId of await this.client.listMissingPhotoIds()) {
        const uri = await this.directory.findFileUri(getPhotoFileName(photoId, 'full'));
        if (uri !== null) await this.setStatus(photoId, 'unsent');
      }
    } catch (error) {
      this.shouldCheckServer = true;
      throw error;
    }
  }

  private async prefetchThumbnails(): Promise<void> {
    const photoIds = await listPhotoIds(this.session.database, 'prefetchable');
    if (photoIds.length === 0) return;

    const missingIds = new Set(await this.client.listMissingPhotoIds());
    for (const photoId of photoIds) {
      if (!missingIds.has(photoId)) await this.loadPhotoUri(photoId, 'thumbnail');
    }
  }

  /** Writes through the record store, so that the counts of unsent work refresh. */
  private setStatus(photoId: string, status: UploadStatus): Promise<void> {
    return this.session.store.commitWrite('server', async (connection) => {
      await connection.executeStatement('update photos set status = ? where id = ?', [status, photoId]);
      return [];
    });
  }
}
