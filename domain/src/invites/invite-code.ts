import { z } from 'zod';

/** Omits 0, O, 1 and I, which people confuse. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

/** Matches the code in an invite link or in Play's install referrer. */
const EMBEDDED_CODE_PATTERN = /invite[/=](\w+)/i;

function normalizeInviteCode(text: string): string {
  const code = EMBEDDED_CODE_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(/[\s.-]/g, '').toUpperCase();
}

/** Accepts a code in any letter case, with spaces or hyphens, or inside a pasted link or message. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`));

export function getInvitePath(code: string): string {
  return `/invite/${code}`;
}

export function formatInstallReferrer(code: string): string {
  return `invite=${code}`;
}
