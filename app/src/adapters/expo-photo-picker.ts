import { JPEG_QUALITY_PERCENT } from '@triada/domain/photos/photo';
import { Camera, PermissionStatus } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoPicker } from '../ports/photo-picker';

export const expoPhotoPicker: PhotoPicker = {
  isCameraDenied: async () => (await Camera.getCameraPermissionsAsync()).status === PermissionStatus.DENIED,

  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  openPermissionSettings: () => Linking.openSettings(),

  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const result = await launchPicker({ mediaTypes: 'images' });
    return result.assets?.[0]?.uri ?? null;
  },

  async recoverPickedImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },

  async encodeJpeg(imageUri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(imageUri);
    // Bitmaps are released explicitly, because the garbage collector doesn't see their native memory in time.
    const nativeObjects: { release: () => void }[] = [context];
    try {
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const longEdge = original.width >= original.height ? 'width' : 'height';
      if (original[longEdge] > maxEdgePixels) context.resize({ [longEdge]: maxEdgePixels });

      const resized = await context.renderAsync();
      nativeObjects.push(resized);
      const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY_PERCENT / 100 });
      return jpeg.uri;
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
