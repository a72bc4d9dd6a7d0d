import { insertClients } from '@triada/dev/server/bulk-users';
import { createCoach, redeemCode } from '@triada/dev/server/relationships';
import { startTestServer } from '@triada/dev/testing/test-server';
import { listClientsEndpoint, removeClientEndpoint } from '@triada/domain/invites/endpoints';
import { syncEndpoint } from '@triada/domain/sync/protocol';

/** A test server with shorthands for coaches and clients. */
export async function startRelationshipServer(options?) {
  const server = await startTestServer(options);
  return {
    ...server,
    createCoach: (accountOptions?) => createCoach(server, accountOptions),
    redeemCode: (user, code) => redeemCode(server, user, code),
    async createClient(coach, accountOptions?) {
      const client = await server.createUser(accountOptions);
      await redeemCode(server, client, coach.inviteCode);
      return client;
    },
    fillSeats(coach, seatCount, daysSinceLastOpen = 0) {
      const client = { name: 'Bulk client', coachId: coach.account.id, daysSinceLastOpen, streak: 0 };
      return insertClients(server, Array(seatCount).fill(client));
    },
    listClients: async (user) => (await server.callEndpoint(listClientsEndpoint, { user })).clients,
    removeClient: (user, client) =>
      server.callEndpoint(removeClientEndpoint, { user, params: { userId: client.account.id } }),
    async syncAccount(user, lastOpen?) {
      const input = { cursor: null, saves: [], lastOpen };
      return (await server.callEndpoint(syncEndpoint, { user, input })).account;
    },
  };
}
