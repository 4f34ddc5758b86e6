import { type ErrorBody } from '@aaiye/schemas/error';
import { t } from 'i18next';

/** A call that didn't succeed. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** With no status, the server was unreachable, too slow or at fault, and a retry may work. */
  constructor(
    readonly status?: number,
    body?: ErrorBody,
  ) {
    const fields = body?.error.fields ?? {};
    super(Object.values(fields)[0] ?? body?.error.message ?? t('common.failed'));
    this.code = body?.error.code ?? 'failed';
    this.fields = fields;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
