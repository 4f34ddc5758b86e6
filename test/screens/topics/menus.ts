import { dish } from '../../support/menus';
import { serveMenu } from '../samples/menus';
import { kokum, serveRestaurants } from '../samples/restaurants';
import { launch } from '../support/launch';
import { control, expectGone, expectShown, tap } from '../support/steps';

function openMenu(...dishes) {
  serveMenu([{ name: 'Mains', dishes }]);
  return launch(`/restaurant/${kokum.id}/menu`);
}

describe('a menu', () => {
  test('speaks each mark, and counts egg as not veg', async () => {
    await openMenu(dish('Dal'), dish('Bhurji', 'egg'), dish('Keema', 'nonVeg'));
    for (const mark of ['Veg', 'Contains egg', 'Non-veg'])
      expect(control(mark, 'img')).toBeVisible();
    await tap('Veg only', 'switch');
    expectShown('Dal', '₹250', '1 dish');
    expectGone('Bhurji', 'Keema');
  });

  test('with nothing veg says so, and offers the way back', async () => {
    await openMenu(dish('Keema', 'nonVeg'));
    await tap('Veg only', 'switch');
    expectShown('No veg dishes on this menu');
    await tap('Show every dish');
    expectShown('Keema');
  });

  test('that is all veg needs no switch', async () => {
    await openMenu(dish('Dal'));
    expectShown('Every dish on this menu is veg');
    expectGone('Veg only');
  });

  test('is not offered where there is none, though the diets are', async () => {
    serveRestaurants([{ ...kokum, jain: true }]);
    await launch(`/restaurant/${kokum.id}`);
    expectShown('Jain food');
    expectGone('Menu', 'Halal');
  });
});
