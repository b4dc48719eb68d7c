import { DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { ProjectedPoint } from '@/lib/rules/insights/projection';

import type { ChartGeometry } from './chart-geometry';

type Props = { geometry: ChartGeometry; points: ProjectedPoint[]; color: string };

/** A dashed line inside its shaded range. It renders in a Skia canvas, which has no app context. */
export function ProjectionPlot({ geometry: { getX, getY }, points, color }: Props): ReactNode {
  function listCoordinates(field: 'value' | 'min' | 'max'): string[] {
    return points.map((point) => `${getX(point.date)},${getY(point[field])}`);
  }
  const outline = [...listCoordinates('max'), ...listCoordinates('min').reverse()];

  return (
    <>
      <Path path={`M${outline.join('L')}Z`} color={color} opacity={0.18} />
      <Path
        path={`M${listCoordinates('value').join('L')}`}
        color={color}
        style="stroke"
        strokeWidth={2}
      >
        <DashPathEffect intervals={[4, 3]} />
      </Path>
    </>
  );
}
