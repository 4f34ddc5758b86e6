import { type DoorEvent } from '@aaiye/schemas/door';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useDoorkeeper } from '@/api/door';
import { Body } from '@/components/ui/screen';
import { useServices } from '@/services';
import { useIsOffline } from '@/store/network';

import { Answer } from './answer';
import { CodeBar } from './code-bar';
import { GroupQuestion } from './group-question';
import { Headcount } from './headcount';

// Left up, it would seem to admit a later guest whose code the camera hasn't read.
const ADMIT_SHOWS_MS = 10_000;

export function Checkpoint({ event }: { event: DoorEvent }): ReactNode {
  const { Scanner } = useServices();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [typed, setTyped] = useState('');
  const check = useDoorkeeper(event.id, ({ verdict }) => {
    // An unknown code stays, since it is most likely one letter out.
    if (verdict !== 'unknown') setTyped('');
  });
  const { data: answer, reset } = check;
  const waitingGroup = answer?.verdict === 'admit' && !answer.letIn ? answer.ticket : null;

  useEffect(() => {
    if (!answer?.letIn) return;
    const timer = setTimeout(reset, ADMIT_SHOWS_MS);
    return () => clearTimeout(timer);
  }, [answer, reset]);

  return (
    <>
      <Body>
        <Headcount event={event} />
        {Scanner && isFocused && (
          <Scanner
            isPaused={isOffline || check.isPending || Boolean(waitingGroup)}
            onScan={(qrCode) => check.mutate({ qrCode })}
          />
        )}
        {waitingGroup ? (
          <GroupQuestion
            key={check.submittedAt}
            ticket={waitingGroup}
            wasOvertaken={answer?.wasOvertaken}
            onAdmit={(count) => check.mutate({ qrCode: waitingGroup.qrCode, count })}
            onDismiss={reset}
          />
        ) : (
          <Answer key={check.submittedAt} check={check} />
        )}
      </Body>
      {!waitingGroup && <CodeBar check={check} typed={typed} onType={setTyped} />}
    </>
  );
}
