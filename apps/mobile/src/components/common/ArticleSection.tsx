import type { Tone } from '../../constants/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

interface ArticleSectionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  items?: readonly string[];
}

export function ArticleSection({
  icon,
  tone = 'primary',
  title,
  body,
  items,
}: ArticleSectionProps) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Row>
      {body !== undefined && <Text color="textMuted">{body}</Text>}
      {items?.map((item) => (
        <Row key={item} align="flex-start">
          <Text aria-hidden color={tone} weight={800}>
            •
          </Text>
          <Text color="textMuted">{item}</Text>
        </Row>
      ))}
    </Card>
  );
}
