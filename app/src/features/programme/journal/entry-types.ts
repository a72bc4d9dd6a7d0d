import type { RecordOf } from '@triada/domain/sync/record-registry';

/** What the user wrote for a lesson: a journal entry in Mind, or an action note in Money. */
export type LessonEntry = RecordOf<'journalEntry' | 'actionNote'>;

export const ENTRY_TYPES = {
  mental: { recordType: 'journalEntry', listPath: '/journal' },
  financial: { recordType: 'actionNote', listPath: '/money/notes' },
} as const;
