import pino from 'pino';
import { onTestFinished, vi } from 'vitest';

/** The lines that a server logs from now to the end of the test, which are then not printed. */
export function captureLog(server) {
  const lines = [];
  const write = vi
    .spyOn(server.ctx.log[pino.symbols.streamSym], 'write')
    .mockImplementation((line) => lines.push(line));
  onTestFinished(() => write.mockRestore());
  return lines;
}
