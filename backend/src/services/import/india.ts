import { type Position } from '@aaiye/rules/geo';

type Corner = [lat: number, lng: number];

// A coarse outline for sorting restaurants, not a map or a statement of borders. It runs well out
// to sea, and on land it can be some kilometres off.
// prettier-ignore
const MAINLAND: Corner[] = [
  // From Kutch north to Ladakh
  [23.6, 68.1], [24.3, 68.8], [24.3, 71.0], [25.7, 70.2], [26.6, 70.1], [26.9, 69.5], [28.0, 70.5],
  [27.8, 70.9], [28.0, 71.9], [29.0, 72.9], [29.95, 73.4], [30.2, 73.95], [30.45, 73.9],
  [31.05, 74.57], [31.6, 74.56], [31.9, 74.6], [32.2, 75.3], [32.5, 74.68], [32.8, 74.65],
  [32.8, 74.35], [33.2, 74.03], [33.8, 74.0], [34.4, 73.78], [34.75, 74.1], [34.65, 75.8],
  [34.9, 76.75], [35.6, 77.0], [35.5, 78.0], [34.3, 78.9], [32.6, 79.5], [32.5, 78.5],
  [31.3, 78.9], [30.25, 81.0],
  // Along Nepal
  [29.75, 80.38], [29.1, 80.16], [28.83, 80.07], [28.62, 80.58], [28.0, 81.6], [27.5, 82.75],
  [27.47, 83.45], [27.45, 84.1], [27.3, 84.62], [27.0, 84.8], [27.0, 84.92], [26.75, 85.25],
  [26.85, 85.62], [26.6, 85.85], [26.62, 86.2], [26.42, 86.75], [26.38, 87.3], [26.38, 88.05],
  [26.75, 88.18], [27.1, 88.0], [27.9, 88.12],
  // Round Sikkim and Bhutan to Arunachal Pradesh
  [28.12, 88.65], [27.95, 88.87], [27.3, 88.9], [26.95, 88.9], [26.85, 89.15], [26.855, 89.4],
  [26.7, 89.85], [26.83, 90.45], [26.78, 91.5], [26.88, 92.08], [27.45, 92.0], [27.5, 91.65],
  [27.8, 91.62], [27.9, 92.6], [28.7, 93.4], [29.3, 94.7], [29.4, 96.1], [28.2, 97.4],
  // Along Myanmar
  [27.1, 97.1], [27.25, 96.2], [26.6, 95.15], [25.4, 94.65], [24.9, 94.7], [24.24, 94.33],
  [23.85, 94.13], [24.0, 93.4], [23.0, 93.38], [22.2, 93.15], [21.95, 92.62],
  // Round Bangladesh
  [23.7, 92.27], [23.7, 91.95], [23.0, 91.78], [22.95, 91.58], [23.25, 91.38], [23.5, 91.23],
  [23.9, 91.23], [24.1, 91.4], [24.22, 91.85], [24.4, 91.97], [24.55, 92.2], [24.9, 92.25],
  [24.9, 92.45], [25.05, 92.42], [25.17, 92.0], [25.15, 90.4], [25.3, 89.83], [25.98, 89.83],
  [26.0, 89.4], [26.4, 89.05], [26.25, 88.75], [26.6, 88.4], [26.35, 88.4], [26.15, 88.18],
  [25.8, 88.12], [25.5, 88.5], [25.5, 88.8], [25.27, 89.0], [25.17, 88.9], [25.18, 88.45],
  [24.85, 88.15], [24.6, 88.05], [24.25, 88.72], [23.65, 88.58], [23.22, 88.8], [23.05, 88.88],
  [22.6, 88.97], [21.5, 89.1],
  // At sea, passing between Rameswaram and Sri Lanka, and outside Lakshadweep
  [19.5, 87.5], [15.0, 81.5], [10.4, 80.2], [9.6, 79.45], [9.0, 79.55], [7.7, 77.8], [7.9, 72.7],
  [11.0, 71.4], [20.0, 70.0], [22.2, 68.4],
];

// prettier-ignore
const ANDAMAN_AND_NICOBAR: Corner[] = [[13.8, 92.0], [13.8, 94.4], [6.5, 94.2], [6.5, 92.0]];

/** A line drawn east from a point inside an outline crosses it an odd number of times. */
function encloses(outline: Corner[], { lat, lng }: Position): boolean {
  const crossed = outline.filter(([fromLat, fromLng], index) => {
    const [toLat, toLng] = outline.at(index - 1) as Corner;
    if (fromLat > lat === toLat > lat) return false;
    return lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
  });
  return crossed.length % 2 === 1;
}

export function isInIndia(position: Position): boolean {
  return encloses(MAINLAND, position) || encloses(ANDAMAN_AND_NICOBAR, position);
}
