import { type RequestHandler } from 'express';
import helmet, {
  contentSecurityPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';

import { Refusal } from '../core/errors';

/** On every answer. JSON and photos need only these three, and every header costs every call. */
export const apiHeaders: RequestHandler[] = [
  strictTransportSecurity(),
  xContentTypeOptions(),
  contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  }),
];

export const consoleHeaders: RequestHandler = helmet({
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'self'",
      // The toasts and dialogs write style elements of their own.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A picture may be given by its address on another site.
      imgSrc: ["'self'", 'data:', 'https:'],
      fontSrc: ["'self'", 'data:'],
      objectSrc: "'none'",
      baseUri: "'none'",
      formAction: "'self'",
      frameAncestors: "'none'",
    },
  },
});

/** Refuses and never redirects, since a client that followed would keep sending its token in clear. */
export const requireHttps: RequestHandler = (req, _res, next) =>
  next(req.secure ? undefined : new Refusal(403, 'https_required', 'Use the https:// address'));
