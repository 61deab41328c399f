import { Icon, Row, Text } from '../common';

export function PrivacyNote({ message }: { message: string }) {
  return (
    <Row align="flex-start">
      <Icon name="shield-checkmark" size={16} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </Row>
  );
}
