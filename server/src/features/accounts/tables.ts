import type { CodePurpose } from '@triada/domain/accounts/endpoints';

declare module '../../db/tables' {
  interface Tables {
    email_codes: {
      email: string;
      purpose: CodePurpose;
      code_hash: Buffer;
      attempt_count: number;
      expires_at: Date;
    };
  }
}
