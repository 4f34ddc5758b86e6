import { useState } from 'react';

interface Offsets {
  /** Where each of the names starts. */
  offsets: number[];
  measure: (name: string, length: number) => void;
}

/** For things laid end to end. It adds up lengths, since a browser reports no change of position. */
export function useOffsets(names: string[]): Offsets {
  const [lengths, setLengths] = useState(new Map<string, number>());
  return {
    offsets: names.map((_, at) =>
      names.slice(0, at).reduce((sum, name) => sum + (lengths.get(name) ?? 0), 0),
    ),
    measure: (name, length) => setLengths((known) => new Map(known).set(name, length)),
  };
}
