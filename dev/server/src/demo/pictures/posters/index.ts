import { diceFor } from '../../dice';
import { renderArt } from '../render';
import { at, HEIGHT, WIDTH } from '../shapes';
import { type Poster, STAGE_PAINTS } from './stagecraft';

export function renderPoster(poster: Poster): Promise<Buffer> {
  const art = at(WIDTH / 2, HEIGHT / 2, 100, poster(diceFor('poster')));
  return renderArt(STAGE_PAINTS + art, { width: WIDTH, height: HEIGHT });
}
