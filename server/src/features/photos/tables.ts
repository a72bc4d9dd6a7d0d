import type { PhotoLocation } from './photo-files';

declare module '../../db/tables' {
  interface Tables {
    photo_references: {
      user_id: string;
      record_type: string;
      record_id: string;
      photo_id: string;
      directory: PhotoLocation['directory'];
      /** When the record was deleted or stopped referencing the photo. Null while the reference is live. */
      released_at: Date | null;
    };
  }
}
