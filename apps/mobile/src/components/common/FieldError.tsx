import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text role="alert" aria-live="polite" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
