import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { type AddressInfo } from 'node:net';

import { OperatorError } from './errors';

export interface Listener {
  port: number;
  /** Takes no more requests, and waits for those under way. */
  close(): Promise<void>;
}

interface ListenOptions {
  /** Where the address came from, for the advice when it can't be had. */
  hostSetting?: string;
  portSetting?: string;
  tls?: { cert: Buffer; key: Buffer };
}

const GRACE_MS = 20_000;
// Longer than a proxy's usual minute, so that it never reuses a connection as this end closes it.
const KEEP_ALIVE_MS = 75_000;

export async function listen(
  app: RequestListener,
  host: string,
  port: number,
  { hostSetting = 'HOST', portSetting = 'PORT', tls }: ListenOptions = {},
): Promise<Listener> {
  const server = tls ? createHttpsServer(tls, app) : createServer(app);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set ${portSetting} to another.`
        : `Can't listen on ${host}:${port} (${code}). Set ${hostSetting} and ${portSetting} to an address of this computer.`,
    );
  });
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      // A kept-alive connection goes idle only once its request has been answered.
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
