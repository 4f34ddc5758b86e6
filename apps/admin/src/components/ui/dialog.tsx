import { X } from 'lucide-react';
import { type ReactNode } from 'react';

import { Button } from './button';

function showWhileMounted(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  // Closing it, and not just removing it, gives the focus back to whatever opened it.
  return () => dialog.close();
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <dialog
      ref={showWhileMounted}
      aria-label={title}
      onCancel={(event) => event.target === event.currentTarget && onClose()}
      className="rounded-card bg-panel text-ink backdrop:bg-backdrop m-auto w-xl p-6 text-left"
    >
      <div className="flex flex-col gap-4">
        <h2 className="font-rounded pr-12 text-xl font-bold tracking-tight">{title}</h2>
        {children}
      </div>
      <Button icon={X} aria-label="Close" onClick={onClose} className="absolute top-4 right-4" />
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return <div className="flex flex-wrap justify-end gap-2">{children}</div>;
}
