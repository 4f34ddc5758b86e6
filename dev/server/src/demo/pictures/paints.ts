import { layers } from './shapes';

type Stops = Record<number, string>;

const stopsOf = (stops: Stops): string =>
  layers(
    ...Object.entries(stops).map(
      ([percent, colour]) => `<stop offset="${percent}%" stop-color="${colour}"/>`,
    ),
  );

export const radial = (id: string, stops: Stops): string =>
  `<radialGradient id="${id}">${stopsOf(stops)}</radialGradient>`;

export const linear = (id: string, stops: Stops, slant = 1): string =>
  `<linearGradient id="${id}" x2="${slant}" y2="1">${stopsOf(stops)}</linearGradient>`;

/** Gradients do all the lighting, because blur filters are slow to render. */
export const PAINTS = layers(
  radial('shadow', { 70: '#12040099', 84: '#12040040', 93: '#12040012', 100: '#12040000' }),
  radial('hollow', { 70: '#2A0A0000', 92: '#2A0A0026', 100: '#2A0A0066' }),
  radial('glow', { 0: '#FFE2A0CC', 35: '#FFC45C4D', 100: '#FFB03A00' }),
  radial('lamplight', { 0: '#FFF6DC', 55: '#FFDD96', 100: '#F5A845' }),
  radial('toasted', { 0: '#8A3C0CCC', 50: '#B8681E66', 100: '#D9953F00' }),
  linear('dome', { 10: '#FFFFFF47', 45: '#FFFFFF00', 55: '#3A120000', 95: '#3A120045' }),
  linear('brass', { 10: '#FFEFB0', 35: '#E2B04A', 55: '#F5D478', 90: '#9C6716' }),
  linear('brass-inside', { 10: '#A9741E', 50: '#E0B251', 90: '#F8DF92' }),
  linear('copper', { 10: '#FFD0A8', 35: '#D27A45', 55: '#EDA06C', 90: '#853A18' }),
  linear('copper-inside', { 10: '#6E2D12', 90: '#E2935C' }),
  linear('steel', { 10: '#FFFFFF', 40: '#C3C8CC', 58: '#EEF0F1', 90: '#8A9096' }),
  linear('steel-inside', { 10: '#8F969C', 90: '#F0F2F3' }),
  linear('china', { 10: '#FFFFFF', 90: '#EADFCB' }),
  linear('china-inside', { 10: '#E6DAC4', 60: '#FFFCF4' }),
  linear('iron', { 10: '#57514F', 90: '#1C1918' }),
  linear('iron-inside', { 10: '#151211', 90: '#3B3533' }),
  linear('wood', { 10: '#E8BF83', 90: '#B47B3E' }),
  linear('wood-inside', { 10: '#8A5626', 90: '#D3A062' }),
  linear('leaf', { 0: '#6DB33F', 50: '#3F9330', 100: '#226B26' }),
  linear('dosa', { 0: '#F7DC9B', 28: '#E9A843', 58: '#C06E1C', 85: '#DDA04A', 100: '#A8641E' }, 0),
);
