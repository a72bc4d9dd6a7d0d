import { readdirSync } from 'node:fs';
import { createApiClient } from '@triada/app/api/api-client';
import type { Role } from '@triada/domain/accounts/account';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { listRecordsEndpoint } from '@triada/domain/sync/protocol';
import { addDays, getLocalDate } from '@triada/domain/time/calendar';
import type { DemoAccounts } from './demo-accounts';

const ROUTES_DIRECTORY = new URL('../../app/src/routes/', import.meta.url);

/** Values for the route parameters that are not named after a record type, as `[workoutId]` is. */
const PARAMETER_VALUES: Partial<Record<string, string>> = {
  date: addDays(getLocalDate(new Date(), 'UTC'), -2),
  code: 'ABCD2345',
};

export interface RouteVisit {
  /** The path with its parameter's name in place of a value. */
  route: string;
  path: string;
  /** The demo account that can open the path, or null if it needs none. */
  role: Role | null;
}

function getRouteRole(fileName: string): Role | null {
  if (!fileName.startsWith('(signed-in)')) return null;
  if (fileName.includes('moderation')) return 'moderator';
  return fileName.includes('coach') ? 'client' : 'ambassador';
}

async function findParameterValue(apiUrl: string, user: Credentials, parameterName: string): Promise<string> {
  const fixedValue = PARAMETER_VALUES[parameterName];
  if (fixedValue !== undefined) return fixedValue;

  const api = createApiClient({ ...user, apiConnection: { apiUrl, fetch } });
  const params = { userId: user.account.id, type: parameterName.replace(/Id$/, '') };
  const { records } = await api.callEndpoint(listRecordsEndpoint, { params, input: {} });
  if (!records[0]) throw new Error(`The demo data has no record for route parameter=${parameterName}`);
  return records[0].id;
}

/** Lists a path for every route file, so that a new screen is tested without being registered. */
export function listRouteVisits(apiUrl: string, accounts: DemoAccounts): Promise<RouteVisit[]> {
  const fileNames = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((fileName) => fileName.replaceAll('\\', '/'))
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'));

  return Promise.all(
    fileNames.sort().map(async (fileName) => {
      const role = getRouteRole(fileName);
      const path = `/${fileName.replace(/\([\w-]+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`;
      const parameterName = /\[(\w+)\]/.exec(path)?.[1];
      if (parameterName === undefined) return { role, route: path, path };

      const value = await findParameterValue(apiUrl, accounts[role ?? 'member'], parameterName);
      return { role, route: path, path: path.replace(`[${parameterName}]`, value) };
    }),
  );
}
