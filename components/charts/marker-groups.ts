import type { TherapyMarker } from '@/lib/rules/insights/therapy-markers';

export const PIN_SIZE = 18;

const MIN_PIN_DISTANCE = PIN_SIZE + 2;

/** Markers that share one pin, at the `x` of the first. */
export type MarkerGroup = { x: number; markers: TherapyMarker[] };

/** Merges markers whose pins would overlap. `markers` ascends by date. */
export function groupMarkers(
  markers: TherapyMarker[],
  getX: (date: string) => number,
): MarkerGroup[] {
  const groups: MarkerGroup[] = [];
  for (const marker of markers) {
    const x = getX(marker.date);
    const lastGroup = groups.at(-1);
    if (lastGroup && x - lastGroup.x < MIN_PIN_DISTANCE) lastGroup.markers.push(marker);
    else groups.push({ x, markers: [marker] });
  }
  return groups;
}
