import { type z } from 'zod';

import { invalid } from '../core/errors';

const MAX_PROBLEMS = 20;

/** The validated value, or a 400 naming each bad field. `whole` names the value itself. */
export function validate<Shape extends z.ZodType>(
  shape: Shape,
  value: unknown,
  whole: string,
): z.output<Shape> {
  const result = shape.safeParse(value);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_PROBLEMS)) {
    fields[path.join('.') || whole] ??= message;
  }
  throw invalid(fields);
}
