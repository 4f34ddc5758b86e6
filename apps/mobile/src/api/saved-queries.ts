import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, hashKey, partialMatchKey, type Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { useSessionStore } from '@/store/session';

import { EVENTS } from './events';
import { firstPageOf, withoutPosition } from './positioned';
import { ACCOUNT, OFFLINE_LIFE_MS, queryClient } from './query-client';

type Saved = DehydratedState['queries'][number];

/** Android can't read back an entry of more than about 2 MB. */
const MAX_CHARACTERS = 600_000;
/** These are saved first, however long ago they were fetched. */
const ESSENTIAL: unknown[] = [ACCOUNT, 'home', 'cities'];

// Distances would give away where the phone was, and be wrong by the next launch.
const withoutDistances = (key: string, value: unknown): unknown =>
  key === 'distanceM' ? undefined : value;

function forSaving(query: Saved): Saved {
  const queryKey = withoutPosition(query.queryKey);
  const data = query.state.data as Parameters<typeof firstPageOf>[0];
  const state: Saved['state'] = {
    ...query.state,
    data: data?.pages ? firstPageOf(data) : data,
    // Data that outlasted a failed refresh is as good as any, and all of it is asked for again.
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, queryKey, queryHash: hashKey(queryKey), state };
}

function serialize(client: PersistedClient): string {
  // Browsing events must never crowd out a ticket.
  const rank = ({ queryKey }: Saved): number =>
    ESSENTIAL.includes(queryKey[0]) && !partialMatchKey(queryKey, EVENTS) ? 0 : 1;
  const candidates = client.clientState.queries
    .map(forSaving)
    .sort((a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const kept = new Map<string, Saved>();
  let room = MAX_CHARACTERS;
  for (const query of candidates) {
    if (kept.has(query.queryHash)) continue;
    room -= JSON.stringify(query).length;
    if (room < 0) break;
    kept.set(query.queryHash, query);
  }
  return JSON.stringify(
    { ...client, clientState: { mutations: [], queries: [...kept.values()] } },
    withoutDistances,
  );
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'aaiye.saved',
  serialize,
});

/** What another version of the app saved, or another person, is thrown away. */
const buster = (): string =>
  `${Constants.expoConfig?.version} ${useSessionStore.getState().session?.userId}`;

const isKept = ({ meta, state }: Query): boolean =>
  meta?.keptOffline === true && state.dataUpdatedAt > 0;

export function restoreSavedQueries(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: buster(),
    maxAge: OFFLINE_LIFE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_LIFE_MS } } },
  });
}

/** Saves the `keptOffline` queries whenever one changes or goes, until it is told to stop. */
export function keepSavingQueries(): () => void {
  // A poll that brings nothing new keeps the same object, and so writes nothing.
  const lastSaved = new WeakMap<Query, unknown>();
  return queryClient.getQueryCache().subscribe(async ({ type, query }) => {
    if (!isKept(query) || (type !== 'removed' && lastSaved.get(query) === query.state.data)) return;
    lastSaved.set(query, query.state.data);
    // One that arrives with data has just been read from the phone.
    if (type === 'added') return;
    // Sign-out removes an account's queries one by one, and none may be saved as the guest's.
    await Promise.resolve();
    await persistQueryClientSave({
      queryClient,
      persister,
      buster: buster(),
      dehydrateOptions: { shouldDehydrateQuery: isKept },
    });
  });
}
