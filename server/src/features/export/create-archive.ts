import { once } from 'node:events';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { hasErrorCode } from '@triada/domain/api/api-error';
import { APP_NAME, type Locale } from '@triada/domain/i18n/locale';
import { getPhotoFileName } from '@triada/domain/photos/photo';
import { RECORD_REGISTRY, type RecordType } from '@triada/domain/sync/record-registry';
import { ZipArchive } from 'archiver';
import type { ServerContext } from '../../feature';
import type { UserSession } from '../../http/router';
import { readPhoto, type PhotoLocation } from '../photos/photo-files';
import { EXPORTED_TABLE_KEYS, listAccountPhotos, readAccount, readTableRows } from './read-account';
import { readRecords } from './read-records';
import { writeWorkbook } from './write-workbook';

const JSON_CHUNK_LENGTH = 64 * 1024;

/** Yields a JSON array with one element per line. */
async function* stringifyArray(elements: AsyncIterable<object>): AsyncGenerator<string> {
  let chunk = '[';
  let separator = '\n';
  for await (const element of elements) {
    chunk += separator + JSON.stringify(element);
    separator = ',\n';
    if (chunk.length >= JSON_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}\n]\n`;
}

/** Resolves once the archive has consumed the entry, so that only one entry is ever in progress. */
async function appendStream(
  archive: ZipArchive,
  name: string,
  writeContent: (output: Writable) => Promise<void>,
): Promise<void> {
  const content = new PassThrough();
  await Promise.all([once(archive.append(content, { name }), 'entry'), writeContent(content)]);
}

function appendJsonArray(archive: ZipArchive, name: string, elements: AsyncIterable<object>): Promise<void> {
  return appendStream(archive, name, (output) => pipeline(stringifyArray(elements), output));
}

async function appendPhoto(
  archive: ZipArchive,
  { config }: ServerContext,
  location: PhotoLocation,
): Promise<void> {
  const name = `photos/${location.directory}/${getPhotoFileName(location.photoId, 'full')}`;
  try {
    await once(archive.append(await readPhoto(config, location, 'full'), { name, store: true }), 'entry');
  } catch (error) {
    // Another device may not have uploaded the photo yet.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

async function writeEntries(
  archive: ZipArchive,
  context: ServerContext,
  session: UserSession,
  locale: Locale,
): Promise<void> {
  const accountJson = JSON.stringify(await readAccount(context, session.userId), null, 2);
  await once(archive.append(accountJson, { name: 'account/account.json' }), 'entry');
  for (const [tableName, keyColumn] of Object.entries(EXPORTED_TABLE_KEYS)) {
    await appendJsonArray(archive, `account/${tableName}.json`, readTableRows(session, tableName, keyColumn));
  }
  for (const type of Object.keys(RECORD_REGISTRY) as RecordType[]) {
    await appendJsonArray(archive, `records/${type}.json`, readRecords(session, type));
  }
  await appendStream(archive, `${APP_NAME}.xlsx`, (output) => writeWorkbook(output, session, locale));
  for (const location of await listAccountPhotos(session)) await appendPhoto(archive, context, location);
  await archive.finalize();
}

/** Returns a zip that is produced as it is read. A failure destroys the stream, so no partial zip looks whole. */
export function createArchive(context: ServerContext, session: UserSession, locale: Locale): Readable {
  const archive = new ZipArchive();
  writeEntries(archive, context, session, locale).catch((error: unknown) => {
    archive.destroy(new Error('Export failed', { cause: error }));
  });
  return archive;
}
