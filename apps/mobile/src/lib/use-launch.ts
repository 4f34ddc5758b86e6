import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { connectTo, forgetUnansweredWrites } from '@/api/client';
import { ACCOUNT, queryClient } from '@/api/query-client';
import { keepSavingQueries, restoreSavedQueries } from '@/api/saved-queries';
import { useServices } from '@/services';
import { type TokenStore } from '@/services/token-store';
import { useCityStore } from '@/store/city';
import { tickClock } from '@/store/clock';
import { followNetwork } from '@/store/network';
import { locate, locateAtLaunch } from '@/store/position';
import { forgetAllSearches } from '@/store/search';
import { useSessionStore } from '@/store/session';
import { forgetUnseenPayments } from '@/store/unseen-payments';
import { FONT_FILES } from '@/theme/fonts';

async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const saved = await tokenStore.read();
  if (saved) useSessionStore.setState({ session: JSON.parse(saved) });
}

/** Saves each new session, and leaves nothing of an account behind when its session ends. */
function followSession(tokenStore: TokenStore): () => void {
  return useSessionStore.subscribe(({ session }, before) => {
    void (session ? tokenStore.write(JSON.stringify(session)) : tokenStore.clear());
    if (!before.session) return;
    queryClient.removeQueries({ queryKey: [ACCOUNT] });
    queryClient.getMutationCache().clear();
    forgetUnansweredWrites();
    forgetAllSearches();
    forgetUnseenPayments();
  });
}

/** Loads what the first screen needs from the phone itself, and says when it has. */
export function useLaunch(): boolean {
  const { serverUrl, tokenStore } = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    connectTo(serverUrl);
    followNetwork();
    locateAtLaunch();
    void Promise.allSettled([
      restoreSession(tokenStore).then(restoreSavedQueries),
      useCityStore.persist.rehydrate(),
    ]).then(() => setIsRestored(true));

    const stopFollowing = followSession(tokenStore);
    const stopSaving = keepSavingQueries();
    const clock = setInterval(tickClock, 1000);
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void locate({ ask: false });
    });
    return () => {
      stopFollowing();
      stopSaving();
      clearInterval(clock);
      appState.remove();
    };
  }, [serverUrl, tokenStore]);

  return isRestored && (hasFonts || fontError !== null);
}
