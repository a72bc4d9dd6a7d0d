import type { PostContent } from '@triada/domain/community/post';
import type { StoredValue } from '../../../db/key-value-store';
import type { Session } from '../../../sync/session';
import type { PhotoStore } from '../../photos/photo-store';
import type { PostClient } from '../post-client';

/** The ids under which a draft was last sent. Its response may have been lost, so a retry must reuse them. */
interface PublishAttempt {
  draftJson: string;
  postId: string;
  /** A copy has its own id, so that the post reveals nothing of the original. */
  copies: { originalId: string; photoId: string }[];
}

interface PublishOptions {
  session: Session;
  photoStore: PhotoStore;
  postClient: PostClient;
  generateId: () => string;
  signal?: AbortSignal;
}

function getStoredAttempt(session: Session): StoredValue<PublishAttempt> {
  return session.keyValues.getEntry('postAttempt');
}

/** Call it after deleting `postId`. The server deletes that id again at each start, so a retry must not reuse it. */
export async function clearPublishAttempt(session: Session, postId: string): Promise<void> {
  const storedAttempt = getStoredAttempt(session);
  if (storedAttempt.get()?.postId === postId) await storedAttempt.clear();
}

async function readOriginal(photoStore: PhotoStore, photoId: string): Promise<Uint8Array<ArrayBuffer>> {
  // Downloads a progress photo that another device took.
  await photoStore.loadPhotoUri(photoId, 'full');
  const jpeg = await photoStore.readPhoto(photoId, 'full');
  if (!jpeg) throw new Error(`No local file for photoId=${photoId}`);
  return jpeg;
}

/** Posts a draft whose `photoIds` are the user's private photos, and returns the post's id. */
export async function publishDraft(draft: PostContent, options: PublishOptions): Promise<string> {
  const { session, photoStore, postClient, generateId, signal } = options;
  const { text, photoIds, medalCode } = draft;
  const draftJson = JSON.stringify([text, photoIds, medalCode]);

  const storedAttempt = getStoredAttempt(session);
  let attempt = storedAttempt.get();
  if (attempt?.draftJson !== draftJson) {
    const copies = photoIds.map((originalId) => ({ originalId, photoId: generateId() }));
    attempt = { draftJson, postId: generateId(), copies };
    await storedAttempt.set(attempt);
  }

  // The server checks the medal against synced records.
  if (medalCode) await session.synchronize();
  const photos = await Promise.all(
    attempt.copies.map(async ({ originalId, photoId }) => ({
      photoId,
      jpeg: await readOriginal(photoStore, originalId),
    })),
  );
  await postClient.createPost({ postId: attempt.postId, text, medalCode, photos }, signal);
  await storedAttempt.clear();
  return attempt.postId;
}
