import { request as httpRequest } from 'node:http';
import { buffer as readBuffer, json as readJson } from 'node:stream/consumers';
import { createMemoryDatabases } from '@triada/dev/devices/memory-databases';
import { createMemoryPhotoFiles } from '@triada/dev/devices/memory-photo-files';
import { createSimulatedHealth } from '@triada/dev/devices/simulated-health';
import { EXAMPLE_OPERATOR } from '@triada/dev/example-operator';
import { testPurchases } from './test-purchases';

/** The React Native test environment has no working `fetch`. */
function fetchOverHttp(url, { method, headers, body }) {
  return new Promise((resolve, reject) => {
    const request = httpRequest(url, { method, headers }, (response) => {
      resolve({
        ok: response.statusCode < 300,
        status: response.statusCode,
        json: () => readJson(response),
        arrayBuffer: () => readBuffer(response),
      });
    });
    request.on('error', reject).end(body);
  });
}

export function createTestPorts(apiUrl) {
  const secretsByKey = new Map();
  return {
    apiConnection: { apiUrl, fetch: fetchOverHttp },
    databases: createMemoryDatabases(),
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    health: createSimulatedHealth().platform,
    share: { deleteSharedFiles: () => undefined },
    notifications: {
      getPermission: async () => 'denied',
      showNotification: async () => undefined,
      replaceSchedule: async () => undefined,
      dismissNotification: async () => undefined,
      clearNotifications: async () => undefined,
      subscribeToTaps: () => () => undefined,
    },
    operator: EXAMPLE_OPERATOR,
    photoFiles: createMemoryPhotoFiles(),
    photoPicker: { isCameraDenied: async () => false, recoverPickedImage: async () => null },
    purchases: testPurchases,
    secrets: {
      getSecret: async (key) => secretsByKey.get(key) ?? null,
      setSecret: async (key, value) => void secretsByKey.set(key, value),
      deleteSecret: async (key) => void secretsByKey.delete(key),
    },
  };
}
