import { router } from 'expo-router';

/** A screen opened from a link has nothing behind it, so it leads Home. */
export function leaveScreen(): void {
  const isFirstScreen = !router.canGoBack();
  if (isFirstScreen) return router.replace('/');
  router.back();
}
