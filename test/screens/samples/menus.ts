import { menuApi } from '@aaiye/schemas/menu';

import { server } from '../support/server';
import { kokum } from './restaurants';

export function serveMenu(sections) {
  server.on(menuApi.get, { id: kokum.id, name: kokum.name, pureVeg: false, sections });
}
