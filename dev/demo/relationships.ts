import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { SeededRandom } from '../random';
import { insertAmbassadors, insertClients, type BulkAmbassador } from '../server/bulk-users';
import type { DevServer } from '../server/dev-server';
import { getInviteCode, redeemCode } from '../server/relationships';
import type { DemoAccounts } from './demo-accounts';

// prettier-ignore
const CLIENTS: [name: string, daysSinceLastOpen: number, streak: number][] = [
  ['Carmen Ortiz', 9, 0], ['Luis Peña', 4, 0], ['Ana Beltrán', 1, 6], ['Iván Soto', 0, 31],
  ['Marisol Campos', 0, 18], ['Josefina Reyes', 16, 0], ['Paola Estrada', 0, 4], ['Miguel Arriaga', 2, 0],
  ['Daniela Cruz', 0, 52], ['Rocío Valdez', 0, 9], ['Alma Delgado', 1, 2], ['Sergio Luna', 12, 0],
  ['Brenda Acosta', 0, 1], ['Lorena Chávez', 0, 23], ['Mónica Rivas', 3, 0], ['Estela Bravo', 0, 7],
  ['Ricardo Nava', 0, 14], ['Sofía Galindo', 1, 11], ['Graciela Ponce', 0, 40], ['Itzel Morales', 0, 3],
  ['Noemí Sandoval', 6, 0], ['Tomás Villa', 0, 5], ['Julia Cordero', 0, 27], ['Blanca Tapia', 0, 8],
];

interface DemoMember {
  name: string;
  daysSinceJoining: number;
  clientCount: number;
  downline?: DemoMember[];
}

const TEAM: DemoMember[] = [
  {
    name: 'Martha Cisneros',
    daysSinceJoining: 160,
    clientCount: 17,
    downline: [
      {
        name: 'Renata Olvera',
        daysSinceJoining: 95,
        clientCount: 9,
        downline: [{ name: 'Hugo Becerra', daysSinceJoining: 3, clientCount: 1 }],
      },
      { name: 'Cecilia Franco', daysSinceJoining: 35, clientCount: 4 },
    ],
  },
  {
    name: 'Andrés Palacios',
    daysSinceJoining: 120,
    clientCount: 11,
    downline: [{ name: 'Liliana Rosales', daysSinceJoining: 28, clientCount: 3 }],
  },
  { name: 'Susana Arellano', daysSinceJoining: 62, clientCount: 6 },
  { name: 'Elisa Camacho', daysSinceJoining: 0, clientCount: 0 },
];

function flattenTeam(members: DemoMember[], uplineId: string): (BulkAmbassador & DemoMember)[] {
  return members.flatMap(({ downline = [], ...member }) => {
    const id = randomUUID();
    return [{ ...member, id, uplineId }, ...flattenTeam(downline, id)];
  });
}

/** Links the demo client to the demo ambassador, and gives the ambassador more clients and a team. */
export async function seedRelationships(
  server: DevServer,
  { ambassador, client }: DemoAccounts,
): Promise<void> {
  await redeemCode(server, client, await getInviteCode(server, ambassador));

  const coachId = ambassador.account.id;
  const members = flattenTeam(TEAM, coachId);
  const random = new SeededRandom(CLIENTS.length);
  const ownClients = CLIENTS.map(([name, daysSinceLastOpen, streak]) => ({
    id: random.nextUuid(),
    name,
    coachId,
    daysSinceLastOpen,
    streak,
  }));
  const teamClients = members.flatMap(({ id, clientCount }) =>
    range(clientCount).map((index) => ({
      name: `Cliente ${index}`,
      coachId: id,
      daysSinceLastOpen: 0,
      streak: 1,
    })),
  );
  await insertAmbassadors(server, members);
  await insertClients(server, [...ownClients, ...teamClients]);
}
