import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row justify="space-between" wrap>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}
