import { z } from 'zod';

export const errorBody = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string().describe('Fit to show to a person'),
      fields: z
        .record(z.string(), z.string())
        .optional()
        .describe('With a 400: what is wrong with each field, by its dotted path'),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBody>;
