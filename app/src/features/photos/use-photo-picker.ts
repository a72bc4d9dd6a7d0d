import { useMutation } from '@tanstack/react-query';
import { MAX_EDGE_PIXELS, type PhotoSize } from '@triada/domain/photos/photo';
import { randomUUID } from 'expo-crypto';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import type { PhotoSource } from '../../ports/photo-picker';
import { usePorts, type Ports } from '../../ports/ports';
import { useSession } from '../../sync/session-context';
import { getPendingPick } from './pending-pick';
import { usePhotoStore } from './use-photo-store';

type PickError = 'cameraDenied' | 'cameraFailed' | 'invalidImage' | 'storageFailed';

interface PhotoPickerState {
  pickPhoto: (source: PhotoSource) => Promise<void>;
  isImporting: boolean;
  error: PickError | null;
}

/** Returns the temporary URI of each size, or null if the image can't be decoded. Deletes `imageUri`. */
async function encodeSizes(
  { photoPicker, photoFiles }: Ports,
  imageUri: string,
): Promise<Record<PhotoSize, string> | null> {
  try {
    const full = await photoPicker.encodeJpeg(imageUri, MAX_EDGE_PIXELS.full);
    return { full, thumbnail: await photoPicker.encodeJpeg(full, MAX_EDGE_PIXELS.thumbnail) };
  } catch {
    return null;
  } finally {
    await photoFiles.deleteTemporaryFile(imageUri);
  }
}

/** Picks an image, shrinks it and stores it on the device, then calls `onPicked` with the new photo's id. */
export function usePhotoPicker(onPicked: (photoId: string) => void): PhotoPickerState {
  const ports = usePorts();
  const session = useSession();
  const photoStore = usePhotoStore();
  const pathname = usePathname();
  const [error, setError] = useState<PickError | null>(null);

  const { mutate: importImage, isPending: isImporting } = useMutation({
    async mutationFn(imageUri: string) {
      const temporaryUris = await encodeSizes(ports, imageUri);
      if (!temporaryUris) {
        setError('invalidImage');
        return;
      }

      const photoId = randomUUID();
      await photoStore.addPhoto(photoId, temporaryUris);
      onPicked(photoId);
    },
    onError: () => setError('storageFailed'),
  });

  useEffect(() => {
    const pendingPick = getPendingPick(session);
    const recoveredImageUri = pendingPick.get()?.recoveredImageUri;
    if (recoveredImageUri === undefined) return;
    void pendingPick.clear();
    importImage(recoveredImageUri);
  }, [session, importImage]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const isAllowed = source === 'gallery' || (await ports.photoPicker.requestCameraPermission());
    setError(isAllowed ? null : 'cameraDenied');
    if (!isAllowed) return;

    const pendingPick = getPendingPick(session);
    await pendingPick.set({ pathname });
    try {
      const imageUri = await ports.photoPicker.pickImage(source);
      if (imageUri !== null) importImage(imageUri);
    } catch {
      setError(source === 'gallery' ? 'invalidImage' : 'cameraFailed');
    }
    await pendingPick.clear();
  }

  return { pickPhoto, isImporting, error };
}
