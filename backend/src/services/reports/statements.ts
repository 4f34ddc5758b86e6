import { formatCount } from '@aaiye/rules/format';
import { instantAt, MINUTES_PER_DAY } from '@aaiye/rules/time';
import { type Period } from '@aaiye/schemas/admin/period';
import { type Statement, type StatementLine, statementLine } from '@aaiye/schemas/admin/statement';
import { id, instant } from '@aaiye/schemas/fields';
import { type Page, type PageQuery } from '@aaiye/schemas/page';
import { z } from 'zod';

import { type Context } from '../../core/context';
import { longCsvFile } from '../../core/csv';
import { found, Refusal } from '../../core/errors';
import { paginate } from '../../core/paging';
import { type Period as Span } from '../../queries/payments/takings';
import { findStatement, listLines } from '../../queries/reports/statements';
import { statementRows } from './statement-rows';

const MAX_FILE_LINES = 50_000;

function spanOf(restaurantId: string, { from, to }: Period): Span {
  return { restaurantId, from: instantAt(from), to: instantAt(to, MINUTES_PER_DAY) };
}

export async function getStatement(
  ctx: Context,
  restaurantId: string,
  period: Period,
): Promise<Statement> {
  return found(await findStatement(ctx.db, spanOf(restaurantId, period)), 'restaurant');
}

export function listStatementLines(
  ctx: Context,
  restaurantId: string,
  query: Period & PageQuery,
): Promise<Page<StatementLine>> {
  return paginate(query, z.tuple([instant, id, statementLine.shape.kind]), {
    fetch: (window) => listLines(ctx.db, spanOf(restaurantId, query), window),
    keyOf: (line) => [line.at, line.paymentId, line.kind],
  });
}

export async function writeStatement(
  ctx: Context,
  restaurantId: string,
  period: Period,
): Promise<File> {
  const { restaurant } = await getStatement(ctx, restaurantId, period);
  const lines = await listLines(ctx.db, spanOf(restaurantId, period), {
    limit: MAX_FILE_LINES + 1,
  });
  if (lines.length > MAX_FILE_LINES) {
    const limit = `A file holds at most ${formatCount(MAX_FILE_LINES)} lines`;
    throw new Refusal(400, 'too_large', `${limit}. Choose a shorter period`);
  }
  return longCsvFile('statement.csv', statementRows(restaurant, period, lines));
}
