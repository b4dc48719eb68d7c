import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';

type Props = { favoriteThings: string[]; justify?: 'center' };

export function FavoriteThingsList({ favoriteThings, justify }: Props): ReactNode {
  return (
    <Row wrap gap={6} justify={justify}>
      {favoriteThings.map((favoriteThing, index) => (
        <Badge key={index} icon="heart" tone="fair" label={favoriteThing} />
      ))}
    </Row>
  );
}
