import { median } from '@aaiye/backend/core/lists';

/** The median milliseconds of `work`. Each time it is given what `prepare` made, untimed. */
export async function medianMs(times, work, prepare = () => {}) {
  const spans = [];
  for (let turn = 0; turn < times; turn++) {
    const input = await prepare(turn);
    const start = performance.now();
    await work(input);
    spans.push(performance.now() - start);
  }
  return median(spans);
}
