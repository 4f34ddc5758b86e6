import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { type Database } from './database';
import { listen, type Listener } from './listen';

interface Answered {
  method: string;
  /** The route's pattern, if it matched one. */
  route: string | undefined;
  status: number;
}

export interface Metrics extends Listener {
  record(answered: Answered, ms: number): void;
}

/** Answers `GET /metrics` on a listener of its own, so that the public one can never expose it. */
export async function serveMetrics(db: Database, host: string, port: number): Promise<Metrics> {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'aaiye_request_duration_seconds',
    help: 'How long requests took to answer',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  new Gauge({
    name: 'aaiye_database_connections',
    help: 'Connections that are busy or idle, and callers waiting for one',
    labelNames: ['state'],
    registers: [register],
    collect() {
      for (const [state, count] of Object.entries(db.connections())) this.set({ state }, count);
    },
  });

  const app = express().get('/metrics', async (_req, res) => {
    res.type(register.contentType).send(await register.metrics());
  });
  return {
    ...(await listen(app, host, port, {
      hostSetting: 'METRICS_HOST',
      portSetting: 'METRICS_PORT',
    })),
    record: ({ method, route = 'other', status }, ms) =>
      requests.observe({ method, route, status }, ms / 1000),
  };
}
