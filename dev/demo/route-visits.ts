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

/** The views that a search parameter selects, other than each tab's default. */
export const VIEW_PATHS = [
  ...['advisor', 'sales', 'team'].map((view) => `/business?view=${view}`),
  ...['measures', 'photos', 'muscles'].map((view) => `/progress?view=${view}`),
];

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

/** Lists every route file, so that a new screen is tested without being registered. */
function listRoutes(): Omit<RouteVisit, 'path'>[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((fileName) => fileName.replaceAll('\\', '/'))
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .sort()
    .map((fileName) => ({
      role: getRouteRole(fileName),
      route: `/${fileName.replace(/\([\w-]+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
    }));
}

function getParameterName(route: string): string | undefined {
  return /\[(\w+)\]/.exec(route)?.[1];
}

function needsRecord(route: string): boolean {
  const parameterName = getParameterName(route);
  return parameterName !== undefined && !(parameterName in PARAMETER_VALUES);
}

/** Lists a path for every route. With `hasRecords` false, it omits the routes that need a record. */
export function listRouteVisits(
  apiUrl: string,
  accounts: DemoAccounts,
  { hasRecords = true }: { hasRecords?: boolean } = {},
): Promise<RouteVisit[]> {
  const routes = listRoutes().filter(({ route }) => hasRecords || !needsRecord(route));
  return Promise.all(
    routes.map(async ({ role, route }) => {
      const parameterName = getParameterName(route);
      if (parameterName === undefined) return { role, route, path: route };

      const value = await findParameterValue(apiUrl, accounts[role ?? 'member'], parameterName);
      return { role, route, path: route.replace(`[${parameterName}]`, value) };
    }),
  );
}
