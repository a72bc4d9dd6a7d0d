import { fileURLToPath } from 'node:url';
import { execa, type Options, type ResultPromise } from 'execa';

export const PREVIEW_PROJECT_DIRECTORY = fileURLToPath(new URL('app', import.meta.url));
export const PHONE_PROJECT_DIRECTORY = fileURLToPath(new URL('../app', import.meta.url));

/** Runs Expo's CLI with its network calls turned off. */
export function runExpo(projectDirectory: string, args: string[], options: Options = {}): ResultPromise {
  return execa('expo', args, {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...options.env,
    },
  });
}
