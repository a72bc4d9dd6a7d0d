import { z } from 'zod';
import type { Localized } from '../i18n/locale';

/** Whoever runs the service, and is responsible for its users' data. */
export const operatorSchema = z.object({
  name: z.string().min(1),
  address: z.string().min(1),
  supportEmail: z.email(),
});
export type Operator = z.infer<typeof operatorSchema>;

export interface LegalLink {
  label: string;
  url: string;
}

export interface LegalSection {
  heading: string;
  paragraphs: string[];
  links?: LegalLink[];
}

export type LegalDocument = Localized<{
  title: string;
  summary: string;
  listSections: (operator: Operator) => LegalSection[];
}>;

export function buildSupportLink({ supportEmail }: Operator): LegalLink {
  return { label: supportEmail, url: `mailto:${supportEmail}` };
}
