import { z } from 'zod';

import { endpoint } from './endpoint';

const features = z.object({ payments: z.boolean(), membership: z.boolean() });
export type Features = z.infer<typeof features>;

export const featuresApi = {
  get: endpoint({
    method: 'get',
    path: '/features',
    summary: 'What this server can sell. Each is off until its gateway or store is handed in',
    access: 'public',
    response: features,
  }),
};
