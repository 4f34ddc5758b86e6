import { type ReactNode } from 'react';

import { Bone, Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { PHOTO_ASPECT, sizes, space } from '@/theme';

/** A shelf of offers, then the first card of "Near you". */
export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Bone width="55%" height={space.xl} />
      <Row gap="md" style={{ marginRight: -space.lg, marginBottom: space.lg, overflow: 'hidden' }}>
        {[1, 2].map((tile) => (
          <Column key={tile} gap="sm">
            <Bone width={sizes.tile} aspectRatio={PHOTO_ASPECT} />
            <Bone width="70%" />
          </Column>
        ))}
      </Row>
      <Bone width="35%" height={space.xl} />
      <Bone aspectRatio={PHOTO_ASPECT} />
    </Skeleton>
  );
}
