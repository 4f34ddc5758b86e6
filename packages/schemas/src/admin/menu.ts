import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId } from '../fields';
import { menu, menuSections } from '../menu';
import { editedFrom, version } from './record';

const adminMenu = menu.extend({ version }).meta({ id: 'AdminMenu' });
export type AdminMenu = z.infer<typeof adminMenu>;

export const menuFields = z.object({ sections: menuSections });
export type MenuFields = z.infer<typeof menuFields>;

const menuPatch = menuFields.partial().extend(editedFrom);
export type MenuPatch = z.infer<typeof menuPatch>;

export const adminMenuApi = {
  get: endpoint({
    method: 'get',
    path: '/admin/restaurants/:id/menu',
    summary: "The menu of a restaurant, listed or not. Its version is the restaurant's",
    access: 'admin',
    params: byId,
    response: adminMenu,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/restaurants/:id/menu',
    summary: "Replace a menu's sections",
    access: 'admin',
    params: byId,
    body: menuPatch,
    response: adminMenu,
    conflicts: ['edit_conflict'],
  }),
};
