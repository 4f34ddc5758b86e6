import { type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Bone, Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { sizes, space } from '@/theme';

function TimeBones({ count }: { count: number }): ReactNode {
  return (
    <Grid columns={3}>
      {Array.from({ length: count }, (_, at) => (
        <Bone key={at} height={sizes.target} />
      ))}
    </Grid>
  );
}

export function TimesSkeleton({ count }: { count: number }): ReactNode {
  return (
    <Skeleton>
      <TimeBones count={count} />
    </Skeleton>
  );
}

export function BookingRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, row) => (
        <Card key={row} flush>
          <Row gap="md" pad="md">
            <Bone width={sizes.thumb} height={sizes.thumb} />
            <Column grow gap="sm">
              <Bone width="60%" />
              <Bone width="85%" height={space.md} />
              <Bone width="40%" height={space.xl} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function BookingFormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="xxl">
        <Bone width="35%" height={space.xl} />
        <TimeBones count={3} />
        <TimeBones count={12} />
      </Column>
    </Skeleton>
  );
}
