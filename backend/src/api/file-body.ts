import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import { z } from 'zod';

import { tooLarge } from '../core/errors';
import { MAX_BODY_BYTES } from '../core/limits';

/** Reads a request's raw bytes into `req.body` as a File, up to the size that its shape allows. */
export function fileReaderFor(shape: z.ZodFile): (req: Request, res: Response) => Promise<void> {
  const limit = z.toJSONSchema(shape).maxLength ?? MAX_BODY_BYTES;
  const readBytes = promisify(express.raw({ limit, type: () => true }));
  return async (req, res) => {
    // The parser would wait for the last byte before it refused.
    if (Number(req.headers['content-length']) > limit) throw tooLarge(limit);
    await readBytes(req, res);
    req.body = new File([req.body ?? ''], 'upload', { type: req.headers['content-type'] });
  };
}
