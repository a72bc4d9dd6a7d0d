import { PREVIEW_PROJECT_DIRECTORY, runExpo } from '../expo-cli';

await runExpo(PREVIEW_PROJECT_DIRECTORY, ['export', '--platform', 'web'], {
  env: { EXPO_PUBLIC_API_URL: undefined },
  stdio: ['ignore', 'pipe', 'inherit'],
});
