import type { ReactNode } from 'react';

import type { Tone } from '../../constants/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Actions: `Button` elements with `compact` and `grow`. */
  children?: ReactNode;
}

/** A card with a notice or a question. */
export function Banner({ icon, tone, title, message, children }: BannerProps) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} size={40} />
        <Column flex={1}>
          <Text weight={700}>{title}</Text>
          <Text variant="label" weight={500} color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </Card>
  );
}
