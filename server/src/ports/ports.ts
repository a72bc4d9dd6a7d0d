import type { AiService } from './ai-service';
import type { Mailer } from './mailer';
import type { Stores } from './store';

/** Everything outside the process that the server uses, apart from PostgreSQL. Entry points provide it. */
export interface Ports {
  /** Null if none is configured, and AI calls then answer `unavailable`. */
  aiService: AiService | null;
  getNow: () => Date;
  mailer: Mailer;
  stores: Stores;
}
