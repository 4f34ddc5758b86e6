import {
  type AnswerOf,
  type Endpoint,
  IDEMPOTENCY_HEADER,
  type InputOf,
} from '@aaiye/schemas/endpoint';
import { text } from '@aaiye/schemas/fields';
import { type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { found } from '../core/errors';
import { networkOf } from '../core/network';
import { admit } from './admit';
import { contextFor } from './audit';
import { fileReaderFor } from './file-body';
import { logFor } from './request-log';
import { type Throttle } from './throttle';
import { validate } from './validate';

export const idempotencyKey = text(1, 200).optional();

const JSON_TYPE = 'application/json; charset=utf-8';

type Call<E extends Endpoint> = InputOf<E> & {
  caller: E['access'] extends 'public' | 'optional' ? Caller | undefined : Caller;
  idempotencyKey: string | undefined;
  /** The caller's network address. */
  address(): string;
};

type Returned<Answer> = Answer extends Record<string, never> ? void : Answer;

export interface Route {
  endpoint: Endpoint;
  handlerFor(ctx: Context, throttle: Throttle): RequestHandler;
}

function readInput({ params, query, body, idempotent }: Endpoint, req: Request): object {
  return {
    // An id that can't exist is as missing as one that doesn't.
    params: params && found(params.safeParse(req.params).data, 'record'),
    query: query && validate(query, req.query, 'query'),
    body: body && validate(body, req.body ?? {}, 'body'),
    idempotencyKey:
      idempotent && validate(idempotencyKey, req.headers[IDEMPOTENCY_HEADER], 'Idempotency-Key'),
    address: () => networkOf(req.ip),
  };
}

async function send(
  { creates, immutable }: Endpoint,
  res: Response,
  answer: unknown,
): Promise<void> {
  res.status(creates ? 201 : 200);
  res.setHeader('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-store');
  if (answer instanceof File) res.type(answer.type).send(Buffer.from(await answer.arrayBuffer()));
  // `res.json` would parse and rebuild the content type for every answer.
  else res.setHeader('content-type', JSON_TYPE).end(JSON.stringify(answer ?? {}));
}

/** Serves an endpoint: admits the caller, validates the input, calls `handle` and answers. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => Promise<Returned<AnswerOf<E>>>,
): Route {
  const readFile = endpoint.body instanceof z.ZodFile && fileReaderFor(endpoint.body);
  return {
    endpoint,
    handlerFor: (ctx, throttle) => async (req, res) => {
      const caller = await admit(ctx, endpoint.access, req);
      await throttle(endpoint, caller, req);
      // Only now, so that a stranger can't make the server hold a large file.
      if (readFile) await readFile(req, res);
      const call = { ...readInput(endpoint, req), caller } as Call<E>;
      const traced = { ...ctx, log: logFor(ctx.log, res) };
      await send(endpoint, res, await handle(contextFor(traced, endpoint, call), call));
    },
  };
}
