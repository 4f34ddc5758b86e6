import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';

import { listen } from '@aaiye/backend/core/listen';

/** Serves the stand-ins and the clock on loopback, so that they outlive any server. */
export async function serveOutside({ gateways, clock }) {
  const services = { ...gateways, clock };
  /** What will go wrong with each service's next calls. */
  const mishaps = { payments: [], push: [], mail: [] };
  const sent = { push: [], mail: [] };

  async function answer(req, res) {
    const body = await buffer(req).catch(() => {});
    if (!body) return; // Its caller was killed.
    const { service, method, args, pid } = deserialize(body);
    const carryOut = () => {
      if (method === 'send') sent[service].push(...args.flat());
      return services[service][method](...args);
    };
    const mishap = mishaps[service]?.shift();
    if (mishap) await mishap({ carryOut, hangUp: () => res.destroy(), pid });
    else res.end(serialize(await carryOut()));
  }

  const { port, close } = await listen(answer, '127.0.0.1', 0);
  return {
    url: `http://127.0.0.1:${port}`,
    sent,
    close,
    /** Gives a service's next calls to `mishap`. Resolves at the first, so that faults overlap. */
    spoil: (service, calls, mishap) =>
      new Promise((struck) => {
        mishaps[service] = Array(calls).fill(async (call) => struck(await mishap(call)));
      }),
    mend: () => Object.values(mishaps).forEach((waiting) => waiting.splice(0)),
  };
}
