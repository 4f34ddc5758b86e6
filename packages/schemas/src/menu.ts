import { formatPaise } from '@aaiye/rules/format';
import { z } from 'zod';

import { endpoint } from './endpoint';
import { byId, text } from './fields';
import { restaurant } from './restaurant';

const MAX_SECTIONS = 30;
const MAX_DISHES = 300;
const MAX_PRICE = 1_00_000_00;

const vegMark = z.enum(['veg', 'egg', 'nonVeg'], 'Use veg, egg or nonVeg');
export type VegMark = z.infer<typeof vegMark>;

const dish = z.object({
  name: text(1, 80),
  description: text(0, 160).default(''),
  price: z
    .int(`Use a price from ₹1 to ${formatPaise(MAX_PRICE)}`)
    .min(100)
    .max(MAX_PRICE)
    .describe('Paise'),
  mark: vegMark,
});
export type Dish = z.infer<typeof dish>;

const menuSection = z.object({
  name: text(1, 40),
  dishes: z.array(dish).min(1, 'Add a dish, or remove this section'),
});
export type MenuSection = z.infer<typeof menuSection>;

export const menuSections = z
  .array(menuSection)
  .max(MAX_SECTIONS, { error: `Use at most ${MAX_SECTIONS} sections`, abort: true })
  .refine(
    (sections) => sections.flatMap(({ dishes }) => dishes).length <= MAX_DISHES,
    `List at most ${MAX_DISHES} dishes`,
  )
  .superRefine((sections, ctx) => {
    const names = sections.map(({ name }) => name.toLowerCase());
    for (const [at, name] of names.entries()) {
      if (names.indexOf(name) === at) continue;
      ctx.addIssue({
        code: 'custom',
        path: [at, 'name'],
        message: 'Another section has this name',
      });
    }
  });

export const menu = restaurant
  .pick({ id: true, name: true, pureVeg: true })
  .extend({ sections: menuSections })
  .meta({ id: 'Menu' });
export type Menu = z.infer<typeof menu>;

export const menuApi = {
  get: endpoint({
    method: 'get',
    path: '/restaurants/:id/menu',
    summary: "A restaurant's menu, which has no sections until one is entered",
    access: 'public',
    params: byId,
    response: menu,
  }),
};
