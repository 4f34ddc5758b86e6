import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { deviceServices } from '@/services/device';

const services = deviceServices();

registerRootComponent(() => <Root services={services} />);
