import { z } from 'zod';
import { signInEndpoint } from '../accounts/endpoints';
import { defineEndpoint } from '../api/endpoint';

/** The web page that deletes an account without the app. */
export const DELETION_PAGE_PATH = '/delete-account';

export const deleteAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/account/deletion',
  input: signInEndpoint.input.pick({ password: true }),
  output: z.object({}),
  errors: { invalid_credentials: 400 },
});

/** Tells a device with no session whether to wipe an account's files. A live or unknown id gives false. */
export const getDeletionStatusEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/deletion-status',
  isPublic: true,
  input: z.object({ accountId: z.uuid() }),
  output: z.object({ isDeleted: z.boolean() }),
  errors: {},
});
