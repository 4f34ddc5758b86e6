import { useEffect, useEffectEvent, useId } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

/** The top one is last. */
const useSheets = create<{ id: string; close(): void }[]>(() => []);

/** Says whether another sheet has opened over this one. */
export function useOpenSheet(isOpen: boolean, onClose: () => void): boolean {
  const id = useId();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    useSheets.setState((sheets) => [...sheets, { id, close: () => close() }], true);
    return () => useSheets.setState((sheets) => sheets.filter((sheet) => sheet.id !== id), true);
  }, [id, isOpen]);
  return useSheets((sheets) => sheets.slice(0, -1).some((sheet) => sheet.id === id));
}

/**
 * A sheet would cover the screen that a push or a link opens. Only the top one is closed, since
 * iOS strands a modal that is dismissed while it shows another.
 */
export function closeTopSheet(): void {
  useSheets.getState().at(-1)?.close();
}

export function useLinksCloseSheets(): void {
  useEffect(() => {
    const watch = Linking.addEventListener('url', closeTopSheet);
    return () => watch.remove();
  }, []);
}
