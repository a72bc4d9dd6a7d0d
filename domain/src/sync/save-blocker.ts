import { formatRecordKey, type Save } from './protocol';

/** Tracks the records of saves that were not accepted, so that later saves of those records wait. */
export class SaveBlocker {
  private readonly blockedKeys = new Set<string>();

  blockRecords(save: Save): void {
    for (const change of save.changes) this.blockedKeys.add(formatRecordKey(change));
  }

  isBlocked(save: Save): boolean {
    return save.changes.some((change) => this.blockedKeys.has(formatRecordKey(change)));
  }
}
