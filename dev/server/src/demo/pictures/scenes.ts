import { type Kitchen } from '../kitchens';
import { chilliOil, dimSum, hakkaNoodles, ramen, soy, sushi } from './dishes/asian';
import {
  chickenBiryani,
  dalTadka,
  dumBiryani,
  handi,
  katori,
  palakPaneer,
  paneerBiryani,
  paneerMakhani,
  prawnCurry,
  riceBowl,
  roganJosh,
} from './dishes/curries';
import {
  CHILLI,
  COFFEE_BEANS,
  CORIANDER,
  LEAF,
  LEMON,
  LIME,
  MARIGOLD,
  SPRIG,
  STAR_ANISE,
  STRAWBERRY,
  TOMATO,
} from './dishes/garnishes';
import { dosa, idliVada, leafMeal, thali } from './dishes/meals';
import { crab, fishFry, lobster, oysters } from './dishes/seafood';
import { dahiPuri, jalebis, samosas } from './dishes/snacks';
import { naanBasket, salad, seekhKebab, tangdiKebab, tikka } from './dishes/tandoor';
import {
  berries,
  berryTart,
  caprese,
  cookies,
  croissant,
  eggToast,
  latte,
  pizza,
  spaghetti,
} from './dishes/western';
import { type PALETTES, type PATTERNS } from './grounds';
import { banquet, centrepiece, closeUp, feast, type Layout, type Serving } from './overhead';
import { type Art, noto } from './shapes';
import { archway, shopfront, terrace } from './still-life';

export interface Scene extends Serving {
  layout: Layout;
  palette: keyof typeof PALETTES;
  pattern: keyof typeof PATTERNS;
}

type Row = [Layout, Scene['palette'], Scene['pattern'], hero: Art, ...sides: Art[]];

const scenes = (garnishes: string[], ...rows: [Row, Row, Row]): Scene[] =>
  rows.map(([layout, palette, pattern, hero, ...sides]) => ({
    layout,
    palette,
    pattern,
    hero,
    sides,
    garnishes,
  }));

function icon(name: string): Art {
  return () => noto(name);
}

const SPICES = [CHILLI, LIME, SPRIG, STAR_ANISE];
const mint = katori('mint');
const raita = katori('curd');
const sambar = katori('sambar');
const imli = katori('tamarind');

/** Every restaurant of a kitchen shows these three, in every city. */
export const SCENES: Record<Kitchen, Scene[]> = {
  curry: scenes(
    SPICES,
    [feast, 'peacock', 'jaali', paneerMakhani, naanBasket, salad, mint],
    [closeUp, 'marigold', 'blockPrint', palakPaneer, naanBasket, raita],
    [centrepiece, 'indigo', 'tiles', roganJosh, naanBasket, dalTadka, salad],
  ),
  tandoor: scenes(
    SPICES,
    [closeUp, 'terracotta', 'jaali', tikka, naanBasket, mint],
    [feast, 'charcoal', 'tiles', seekhKebab, naanBasket, mint, salad],
    [centrepiece, 'jamun', 'blockPrint', tangdiKebab, dalTadka, salad, raita],
  ),
  biryani: scenes(
    SPICES,
    [centrepiece, 'emerald', 'jaali', dumBiryani, roganJosh, salad, raita],
    [closeUp, 'maroon', 'tiles', chickenBiryani, tikka, raita],
    [archway, 'jamun', 'blockPrint', handi, icon('cooked-rice'), icon('green-salad')],
  ),
  thali: scenes(
    [MARIGOLD],
    [closeUp, 'rani', 'blockPrint', thali, jalebis, salad],
    [banquet, 'maroon', 'jaali', leafMeal, jalebis],
    [centrepiece, 'indigo', 'blockPrint', thali, samosas, jalebis, mint],
  ),
  tiffin: scenes(
    [SPRIG, MARIGOLD, CHILLI, MARIGOLD],
    [centrepiece, 'turmeric', 'checks', dosa, idliVada, sambar, raita],
    [feast, 'maroon', 'checks', idliVada, dosa, raita, mint],
    [closeUp, 'jamun', 'tiles', dosa, idliVada, sambar],
  ),
  coastal: scenes(
    [SPRIG, LEMON, CHILLI, LIME],
    [closeUp, 'jodhpur', 'waves', fishFry, prawnCurry, salad],
    [feast, 'terracotta', 'waves', prawnCurry, fishFry, riceBowl, salad],
    [centrepiece, 'peacock', 'waves', crab, prawnCurry, riceBowl, mint],
  ),
  chaat: scenes(
    [CHILLI, LIME, CORIANDER, MARIGOLD],
    [feast, 'rani', 'tiles', dahiPuri, samosas, imli, raita],
    [closeUp, 'turmeric', 'blockPrint', samosas, jalebis, mint],
    [centrepiece, 'mint', 'jaali', jalebis, dahiPuri, samosas, imli],
  ),
  chinese: scenes(
    [CHILLI, STAR_ANISE, CORIANDER, LIME],
    [feast, 'maroon', 'waves', dimSum, hakkaNoodles, soy, chilliOil],
    [closeUp, 'charcoal', 'waves', hakkaNoodles, dimSum, chilliOil],
    [centrepiece, 'emerald', 'tiles', ramen, dimSum, chilliOil, soy],
  ),
  japanese: scenes(
    [LEAF, LIME],
    [closeUp, 'midnight', 'waves', sushi, dimSum, soy],
    [feast, 'rose', 'waves', ramen, sushi, soy, chilliOil],
    [terrace, 'charcoal', 'waves', icon('sushi'), icon('teapot'), icon('teacup-without-handle')],
  ),
  italian: scenes(
    [SPRIG, TOMATO, LEAF, TOMATO],
    [feast, 'terracotta', 'checks', pizza, spaghetti, caprese, chilliOil],
    [closeUp, 'emerald', 'checks', pizza, caprese, chilliOil],
    [centrepiece, 'turmeric', 'tiles', spaghetti, pizza, caprese, chilliOil],
  ),
  cafe: scenes(
    [COFFEE_BEANS],
    [feast, 'rose', 'checks', latte, croissant, cookies, berries],
    [closeUp, 'mint', 'tiles', eggToast, latte, berries],
    [shopfront, 'jodhpur', 'tiles', icon('pancakes'), icon('hot-beverage'), icon('teapot')],
  ),
  desserts: scenes(
    [STRAWBERRY, LEAF],
    [centrepiece, 'lilac', 'checks', berryTart, latte, cookies, berries],
    [shopfront, 'mint', 'blockPrint', icon('shortcake'), icon('cupcake'), icon('ice-cream')],
    [closeUp, 'rani', 'tiles', croissant, berryTart, berries],
  ),
  burgers: scenes(
    [],
    [
      shopfront,
      'turmeric',
      'checks',
      icon('hamburger'),
      icon('french-fries'),
      icon('cup-with-straw'),
    ],
    [terrace, 'indigo', 'checks', icon('hamburger'), icon('beer-mug'), icon('french-fries')],
    [terrace, 'emerald', 'tiles', icon('taco'), icon('tropical-drink'), icon('green-salad')],
  ),
  bar: scenes(
    [SPRIG, LIME, CHILLI, LEMON],
    [
      terrace,
      'jamun',
      'tiles',
      icon('tropical-drink'),
      icon('tumbler-glass'),
      icon('cocktail-glass'),
    ],
    [shopfront, 'midnight', 'checks', icon('beer-mug'), icon('wine-glass'), icon('tumbler-glass')],
    [feast, 'charcoal', 'checks', tikka, pizza, mint, chilliOil],
  ),
  hotel: scenes(
    [SPRIG, LEMON],
    [archway, 'emerald', 'jaali', handi, icon('green-salad'), icon('teapot')],
    [centrepiece, 'midnight', 'jaali', lobster, oysters, caprese, berries],
    [feast, 'indigo', 'jaali', paneerBiryani, sushi, raita, salad],
  ),
};
