import { router } from 'expo-router';

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };

/** A screen opened from a link has no history, so it returns to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
