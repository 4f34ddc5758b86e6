import { metresBetween, type Position } from '@aaiye/rules/geo';
import { MINUTE_MS } from '@aaiye/rules/time';
import { useMutation } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { create } from 'zustand';

// The position lives in memory alone. It is never written to the phone.
const usePositionStore = create<{ position?: Position; isAwaited?: boolean }>(() => ({}));

const CITY_REACH_M = 80_000;
const LAUNCH_WAIT_MS = 1500;
const FIX_TIMEOUT_MS = 10_000;
/** A smaller move would reload every list for nothing. */
const JITTER_M = 50;

export function usePosition(): Position | undefined {
  return usePositionStore(({ position }) => position);
}

/** The position, unless it is so far from the city that distances there would mean nothing. */
export function usePositionIn(city: Position): Position | undefined {
  const position = usePosition();
  return position && metresBetween(position, city) < CITY_REACH_M ? position : undefined;
}

async function readPosition(ask: boolean): Promise<Position | undefined> {
  // Indoors a fix may never come.
  const fix =
    (await getLastKnownPositionAsync({ maxAge: 2 * MINUTE_MS })) ??
    (await Promise.race([
      // Closing Android's "turn on location" dialog is a return to the app, which locates again.
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: ask }),
      new Promise<undefined>((resolve) => setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS)),
    ]));
  return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
}

/** Finds the phone, or gives undefined if that is refused or fails. Only `ask` may prompt. */
export async function locate({ ask }: { ask: boolean }): Promise<Position | undefined> {
  const permission = ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync();
  const position = await permission
    .then(({ granted }) => (granted ? readPosition(ask) : undefined))
    .catch(() => undefined);
  const known = usePositionStore.getState().position;
  const isJitter = known && position && metresBetween(known, position) < JITTER_M;
  if (!isJitter) usePositionStore.setState({ position });
  return position;
}

export function locateAtLaunch(): void {
  const stopWaiting = (): void => usePositionStore.setState({ isAwaited: false });
  usePositionStore.setState({ isAwaited: true });
  setTimeout(stopWaiting, LAUNCH_WAIT_MS);
  void locate({ ask: false }).then(stopWaiting);
}

/** True for a moment at launch, so that a list isn't fetched by rating and then again by distance. */
export function useIsPositionAwaited(): boolean {
  return usePositionStore(({ isAwaited }) => isAwaited === true);
}

/** For a button that asks where the phone is. */
export function useAskForPosition(onFound?: (position: Position) => void): {
  ask: () => void;
  isAsking: boolean;
  hasFailed: boolean;
} {
  const { mutate, isPending, isSuccess, data } = useMutation({ mutationFn: locate });
  return {
    ask: () => mutate({ ask: true }, { onSuccess: (position) => position && onFound?.(position) }),
    isAsking: isPending,
    hasFailed: isSuccess && !data,
  };
}
