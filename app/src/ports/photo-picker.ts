export type PhotoSource = 'camera' | 'gallery';

/** The camera, the gallery and the platform's image codecs. Each returned URI names a temporary file. */
export interface PhotoPicker {
  /** Never prompts. False if the user has not been asked yet. */
  isCameraDenied(): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Returns null if the user cancels. */
  pickImage(source: PhotoSource): Promise<string | null>;
  /** Returns the result of a `pickImage` call during which Android destroyed the app's activity, if any. */
  recoverPickedImage(): Promise<string | null>;
  /** Writes an upright JPEG with no metadata. Rejects if `imageUri` can't be decoded. */
  encodeJpeg(imageUri: string, maxEdgePixels: number): Promise<string>;
}
