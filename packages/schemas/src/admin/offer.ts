import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId } from '../fields';
import { offer } from '../offer';

export const adminOffer = offer.extend({ archived: z.boolean() }).meta({ id: 'AdminOffer' });
export type AdminOffer = z.infer<typeof adminOffer>;

export const newOffer = adminOffer
  .omit({ id: true })
  .partial({ percent: true, requiresInAppPay: true, festivalId: true, days: true, archived: true });
export type NewOffer = z.infer<typeof newOffer>;

export const adminOfferApi = {
  create: endpoint({
    method: 'post',
    path: '/admin/offers',
    summary: 'Add an offer',
    access: 'admin',
    body: newOffer,
    response: adminOffer,
    creates: true,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/offers/:id',
    summary: 'Change, archive or restore an offer. Bookings keep it as it was',
    access: 'admin',
    params: byId,
    body: newOffer.partial(),
    response: adminOffer,
  }),
};
