import { z } from 'zod';
import { APP_NAME, localeSchema } from '../i18n/locale';

/** GET streams a zip archive of everything that the server holds for the user. Only the owner may call it. */
export const EXPORT_ROUTE = '/v1/users/:userId/export';

export const EXPORT_MIME_TYPE = 'application/zip';

export const exportParamsSchema = z.object({ userId: z.uuid() });

/** `locale` is the workbook's language. */
export const exportQuerySchema = z.object({ locale: localeSchema.default('es') });

export function getExportFileName(date: string): string {
  return `${APP_NAME}-${date}.zip`;
}
