import { PRIVACY_NOTICE } from './privacy-notice';
import { SOURCES } from './sources';
import { SUPPORT } from './support';
import { TERMS } from './terms';

export const LEGAL_DOCUMENTS = { privacy: PRIVACY_NOTICE, terms: TERMS, sources: SOURCES, support: SUPPORT };
export type LegalDocumentName = keyof typeof LEGAL_DOCUMENTS;

export const LEGAL_DOCUMENT_NAMES = Object.keys(LEGAL_DOCUMENTS) as LegalDocumentName[];

/** The path is the same in the app and on the server. */
export function getLegalPath(name: LegalDocumentName): string {
  return `/legal/${name}`;
}
