import { type Position } from '@aaiye/rules/geo';

export interface MapPin extends Position {
  id: string;
  name: string;
}

/** A map that fills its parent and frames its pins. Without `onSelect` it is a still picture. */
export interface MapProps {
  pins: MapPin[];
  selectedId?: string;
  onSelect?: (id: string) => void;
  /** The height of whatever floats over its bottom edge. Pins are framed above that. */
  coveredBelow?: number;
}

export interface MapFrame extends Position {
  latSpan: number;
  lngSpan: number;
}

const CLOSEST_SPAN = 0.008;
const MARGIN = 1.4;

/** The area that shows every pin, with room around the outermost. */
export function frameOf(pins: Position[]): MapFrame {
  const axis = (values: number[]): [centre: number, span: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(CLOSEST_SPAN, (high - low) * MARGIN)];
  };
  const [lat, latSpan] = axis(pins.map((pin) => pin.lat));
  const [lng, lngSpan] = axis(pins.map((pin) => pin.lng));
  return { lat, lng, latSpan, lngSpan };
}
