import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { type AddressInfo } from 'node:net';

import { OperatorError } from './errors';

export interface Listener {
  port: number;
  /** Takes no more requests, and waits for those under way. */
  close(): Promise<void>;
}

const GRACE_MS = 10_000;

/** `setting` is where the port came from, for the advice when it can't be had. */
export async function listen(
  app: RequestListener,
  host: string,
  port: number,
  setting: string = 'PORT',
): Promise<Listener> {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set ${setting} to another.`
        : `Can't listen on ${host}:${port} (${code}). Set HOST and ${setting} to an address of this computer.`,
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
