import { PREVIEW_PROJECT_DIRECTORY, runExpo } from '../expo-cli';

/** Exports the browser preview, minified, to `dev/app/dist`. */
export async function buildPreview(): Promise<void> {
  await runExpo(PREVIEW_PROJECT_DIRECTORY, ['export', '--platform', 'web'], {
    env: { EXPO_PUBLIC_API_URL: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
