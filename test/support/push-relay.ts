import { listen } from '@aaiye/backend/core/listen';
import express from 'express';
import { Pool } from 'undici';
import { onTestFinished } from 'vitest';

const failure = (token, error) => ({
  status: 'error',
  message: `"${token}": ${error}`,
  details: { error },
});

/**
 * A server that answers as Expo's push service documents. `ticketErrors` and `receiptErrors` give
 * a token its error, and a token with "foreign" in it belongs to another project.
 */
export async function startPushRelay(accessToken) {
  const relay = {
    taken: [],
    sizes: [],
    receiptReads: 0,
    ticketErrors: {},
    receiptErrors: {},
    isDown: false,
    hasReceipts: true,
  };
  const tokens = new Map();
  const refuse = (res, status, code) =>
    res.status(status).json({ errors: [{ code, message: code }] });

  function ticketFor(message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > 4096;
    const error = isTooBig ? 'MessageTooBig' : relay.ticketErrors[message.to];
    if (error) return failure(message.to, error);
    const id = crypto.randomUUID();
    tokens.set(id, message.to);
    relay.taken.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(id) {
    const error = relay.receiptErrors[tokens.get(id)];
    return [id, error ? failure(tokens.get(id), error) : { status: 'ok' }];
  }

  const app = express()
    .use(express.json(), (req, res, next) => {
      if (relay.isDown) return res.status(502).send('Bad Gateway');
      if (req.get('authorization') !== `Bearer ${accessToken}`)
        return refuse(res, 401, 'UNAUTHORIZED');
      next();
    })
    .post('/--/api/v2/push/send', ({ body }, res) => {
      relay.sizes.push(body.length);
      if (body.length > 100) return refuse(res, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      const projects = new Set(body.map(({ to }) => to.includes('foreign')));
      if (projects.size > 1) return refuse(res, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
      res.json({ data: body.map(ticketFor) });
    })
    .post('/--/api/v2/push/getReceipts', ({ body }, res) => {
      relay.receiptReads++;
      const ready = body.ids.filter((id) => relay.hasReceipts && tokens.has(id));
      res.json({ data: Object.fromEntries(ready.map(receiptFor)) });
    });

  const listener = await listen(app, '127.0.0.1', 0);
  // A pool connects only to its own origin, whatever address a request names.
  const httpAgent = new Pool(`http://127.0.0.1:${listener.port}`);
  onTestFinished(() => httpAgent.destroy().then(() => listener.close()));
  return Object.assign(relay, { httpAgent });
}
