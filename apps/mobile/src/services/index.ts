import { type ComponentType, createContext, use } from 'react';

import { type AddToCalendar } from './calendar';
import { type SaveFile } from './files';
import { type MapProps } from './map';
import { type PaymentCollector } from './payment-collector';
import { type PushService } from './push';
import { type ScannerProps } from './scanner';
import { type ShareText } from './share';
import { type SubscriptionService } from './subscriptions';
import { type TokenStore } from './token-store';

export interface Services {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  tokenStore: TokenStore;
  push: PushService;
  saveFile: SaveFile;
  share: ShareText;
  addToCalendar: AddToCalendar;
  /** Without one, the app doesn't offer to take payment. */
  paymentCollector?: PaymentCollector;
  /** Without one, the app doesn't offer the membership for sale. */
  subscriptions?: SubscriptionService;
  /** Null where no map can be drawn. Screens then show the address alone. */
  MapView: ComponentType<MapProps> | null;
  /** Without one, door staff type each ticket's code. */
  Scanner?: ComponentType<ScannerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app must be rendered through Root');
  return services;
}
