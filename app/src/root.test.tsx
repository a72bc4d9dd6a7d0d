import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ActivityIndicator, Platform } from 'react-native';
import { openDeviceStorage } from './db/device-storage';
import { createAuth } from './features/accounts/auth';
import { shellStrings } from './features/shell/strings';
import { Root } from './root';
import { createTestPorts } from './testing/test-ports';

const { apiUrl, accounts, newUsersByPlatform, routeVisits } = JSON.parse(process.env.NATIVE_TEST_CONTEXT);
const credentialsByRole = { ...accounts, newUser: newUsersByPlatform[Platform.OS] };
// With an empty cache, Jest transforms a screen's modules while the test waits for it.
const WAIT_OPTIONS = { timeout: 60_000 };
const portsByRole = new Map();

/** Returns a device on which `role` is signed in and synced. Tests of the same role share it. */
async function getDevicePorts(role) {
  if (portsByRole.has(role)) return portsByRole.get(role);

  const ports = createTestPorts(apiUrl);
  if (role) {
    const auth = await createAuth(ports, await openDeviceStorage(ports.databases));
    await auth.signIn(credentialsByRole[role]);
    await auth.state.getState().session.synchronize();
  }
  portsByRole.set(role, ports);
  return ports;
}

async function waitForScreen() {
  await screen.findAllByRole('heading', {}, WAIT_OPTIONS);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0), WAIT_OPTIONS);
}

let loggedErrors;

beforeEach(() => {
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    // Sync runs against a real server on real timers, so its updates can't be wrapped in `act`.
    if (!String(args[0]).includes('not wrapped in act')) loggedErrors.push(args);
  });
});

test.each(routeVisits)('$route renders', async ({ path, role }) => {
  render(<Root ports={await getDevicePorts(role)} />);
  await waitForScreen();
  act(() => router.navigate(path));
  await waitForScreen();

  expect(screen.queryByText(shellStrings.es.notFoundTitle) !== null).toBe(path === '/+not-found');
  expect(loggedErrors).toEqual([]);
});

test('every onboarding step renders', async () => {
  const user = userEvent.setup();
  const pressControl = async (role, name) =>
    user.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
  render(<Root ports={await getDevicePorts('newUser')} />);

  for (const checkbox of await screen.findAllByRole('checkbox', {}, WAIT_OPTIONS)) await user.press(checkbox);
  await pressControl('button', 'Aceptar y continuar');
  await pressControl('button', 'Continuar');
  await pressControl('radio', 'Mujer');
  await pressControl('radio', 'Mantenerme');
  await user.paste(screen.getByLabelText('Año de nacimiento'), '1975');
  await user.paste(screen.getByLabelText('Estatura'), '160');
  await user.paste(screen.getByLabelText('Peso'), '72,5');
  for (const stepNumber of [3, 4, 5]) {
    await pressControl('button', 'Continuar');
    await screen.findByText(`Paso ${stepNumber} de 5`, {}, WAIT_OPTIONS);
  }
  await pressControl('button', 'Empezar mi primer día');

  expect(await screen.findByText('Hola, Rosa', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
