import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { later } from '@aaiye/rules/time';
import { expect } from 'vitest';

const RETRY_AFTER_MS = 30;
/** Time follows the load, so that slots start and holds lapse on a computer of any speed. */
const CLOCK_STEP_MS = 2000;

/** Carries the phones' requests to whichever servers are up. */
export function networkTo(fleet, clock) {
  const traffic = new EventEmitter();
  const counts = { calls: 0, unanswered: 0 };

  async function untilAnswered(dice, person, request) {
    for (; ; await sleep(RETRY_AFTER_MS)) {
      const servers = fleet.serving();
      if (!servers.length) continue;
      const answer = await request(person.via(dice.pick(servers))).catch(() => {});
      clock.set(later(clock.now(), CLOCK_STEP_MS));
      traffic.emit(`call ${++counts.calls}`);
      if (answer?.status < 500) return answer;
      counts.unanswered++;
    }
  }

  return {
    counts,
    afterCalls: (more) => once(traffic, `call ${counts.calls + more}`),
    /**
     * Sends `request(client, headers)` under one key until it is answered, sometimes twice at once
     * as after a phone's time-out. Gives the body, or undefined for a refusal.
     */
    async send(dice, person, request) {
      const headers = { 'idempotency-key': randomUUID() };
      const attempt = () => untilAnswered(dice, person, (client) => request(client, headers));
      const answers = await Promise.all(dice.chance(10) ? [attempt(), attempt()] : [attempt()]);
      for (const { status, body } of answers.filter(({ body }) => body.error)) {
        expect(`${status} ${body.error.code}`).toMatch(/^409 (?!idempotency)|slot_unavailable/);
        const refusal = `refused: ${body.error.code}`;
        counts[refusal] = (counts[refusal] ?? 0) + 1;
      }
      return answers.find(({ status }) => status < 300)?.body;
    },
  };
}
