import { ExpoRoot } from 'expo-router';
import { type ReactNode } from 'react';

import { type Services, ServicesContext } from '@/services';

const routes = require.context('./app');

/** The whole app. An entry point hands it the services of wherever it runs. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
