import { openHeadlessDevice } from '../devices/headless-device';

/** Opens two devices of a new account on a test server. */
export async function openTwoDevices(server, firstDeviceOptions?) {
  const user = await server.createUser();
  return [
    await openHeadlessDevice(server.url, user, firstDeviceOptions),
    await openHeadlessDevice(server.url, user),
  ];
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.synchronize();
}
