import { expoPhotoPicker } from '@triada/app/adapters/expo-photo-picker';
import type { PhotoPicker } from '@triada/app/ports/photo-picker';

const CAMERA_DENIED_KEY = 'camera:denied';
/** A test stores an image URI under this key to simulate Android's pending result. */
const PENDING_IMAGE_KEY = 'camera:pendingImage';

export function isCameraDenied(): boolean {
  return localStorage.getItem(CAMERA_DENIED_KEY) === 'true';
}

export function setCameraDenied(isDenied: boolean): void {
  localStorage.setItem(CAMERA_DENIED_KEY, String(isDenied));
}

/** The real picker and codecs. In a browser the camera is a file chooser, which works without a webcam. */
export const browserPhotoPicker: PhotoPicker = {
  ...expoPhotoPicker,
  async isCameraDenied() {
    const browserPermission = await navigator.permissions.query({ name: 'camera' });
    return browserPermission.state === 'denied' || isCameraDenied();
  },
  requestCameraPermission: async () => !(await browserPhotoPicker.isCameraDenied()),
  openPermissionSettings() {
    setCameraDenied(!window.confirm('Phone settings (stand-in): allow the camera?'));
    return Promise.resolve();
  },
  recoverPickedImage() {
    const imageUri = localStorage.getItem(PENDING_IMAGE_KEY);
    localStorage.removeItem(PENDING_IMAGE_KEY);
    return Promise.resolve(imageUri);
  },
};
