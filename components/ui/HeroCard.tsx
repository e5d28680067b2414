import type { ReactNode } from 'react';

import { Card } from './Card';
import { Text } from './Text';

type HeroCardProps = { eyebrow: string; children: ReactNode };

/** A screen's main figure under an eyebrow. A `SplitRow` usually closes it. */
export function HeroCard({ eyebrow, children }: HeroCardProps) {
  return (
    <Card>
      <Text variant="eyebrow" color="muted" centered>
        {eyebrow}
      </Text>
      {children}
    </Card>
  );
}
