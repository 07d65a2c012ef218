import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Card, Inline } from './Layout';
import { Heading } from './Text';

type Props = { icon: IconName; title: string; children: ReactNode };

/** A card under its own heading. */
export function Topic({ icon, title, children }: Props) {
  return (
    <Card>
      <Inline>
        <Icon name={icon} size={22} />
        <Heading>{title}</Heading>
      </Inline>
      {children}
    </Card>
  );
}
