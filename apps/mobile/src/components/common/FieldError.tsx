import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text role="alert" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
