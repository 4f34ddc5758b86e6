import {
  doorApi,
  type DoorEvent,
  type Scan,
  scan as scanShape,
  type Verdict,
} from '@aaiye/schemas/door';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { call, forgetUnansweredWrites } from './client';
import { ApiError } from './error';
import { fromLists } from './paging';
import { ACCOUNT, type Mutation, queryClient, useLive } from './query-client';

const DOORS = [ACCOUNT, 'doors'];

export function useDoors(): UseQueryResult<DoorEvent[]> {
  return useQuery({ queryKey: DOORS, queryFn: async () => (await call(doorApi.events, {})).items });
}

export function useDoor(id: string): UseQueryResult<DoorEvent> {
  return useQuery({
    queryKey: [...DOORS, id],
    queryFn: () => call(doorApi.event, { params: { id } }),
    ...fromLists(id, () => queryClient.getQueryData<DoorEvent[]>(DOORS) ?? []),
    ...useLive(),
  });
}

/** A code shown at the door and, once staff have said so, how many of its group come in. */
interface Arrival {
  qrCode: string;
  count?: number;
}

export interface DoorAnswer extends Verdict {
  /** How many this answer let in. With none, `admit` means that staff must say how many. */
  letIn?: number;
  /** Another door used the ticket between reading it and admitting on it. */
  wasOvertaken?: boolean;
}

type Admission = Scan & { count: number };

function doorkeeperOf(eventId: string): (arrival: Arrival) => Promise<DoorAnswer> {
  let unanswered: Admission | undefined;

  async function admit({ count, ...scan }: Admission): Promise<DoorAnswer> {
    unanswered = { ...scan, count };
    try {
      const ticket = await call(doorApi.checkIn, { body: unanswered });
      unanswered = undefined;
      return { verdict: 'admit', ticket, letIn: count };
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 409) throw error;
      unanswered = undefined;
      return { ...(await call(doorApi.inspect, { body: scan })), wasOvertaken: true };
    }
  }

  return async ({ qrCode, count }) => {
    // An admission whose answer was lost is sent again, or its own guest would be "already used".
    if (unanswered?.qrCode === qrCode) return admit(unanswered);
    // Once staff move on, the rest of that group must not be taken for a repeat of it.
    if (unanswered) forgetUnansweredWrites();
    unanswered = undefined;

    const scan = { eventId, qrCode };
    // A camera meets all sorts of QR codes, some far longer than any ticket's.
    if (!scanShape.safeParse(scan).success) return { verdict: 'unknown', ticket: null };
    if (count) return admit({ ...scan, count });
    const answer = await call(doorApi.inspect, { body: scan });
    const isSingle = answer.verdict === 'admit' && answer.ticket?.qty === 1;
    return isSingle ? admit({ ...scan, count: 1 }) : answer;
  };
}

export type Doorkeeper = Mutation<Arrival, DoorAnswer>;

export function useDoorkeeper(eventId: string, onAnswer: (answer: DoorAnswer) => void): Doorkeeper {
  const [answerTo] = useState(() => doorkeeperOf(eventId));
  return useMutation({
    mutationFn: answerTo,
    onSuccess: (answer) => {
      onAnswer(answer);
      void queryClient.invalidateQueries({ queryKey: DOORS });
    },
  });
}
