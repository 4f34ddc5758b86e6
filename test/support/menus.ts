export const dish = (name, mark = 'veg', price = 250_00) => ({
  name,
  description: '',
  price,
  mark,
});

export const SECTIONS = [
  { name: 'Starters', dishes: [dish('Paneer tikka'), dish('Egg pakoda', 'egg', 149_50)] },
  { name: 'Mains', dishes: [dish('Rogan josh', 'nonVeg', 1200_00)] },
];

export const setMenu = (world, { id }, sections = SECTIONS, version?) =>
  world.admin.patch(`/admin/restaurants/${id}/menu`, { sections, version });
