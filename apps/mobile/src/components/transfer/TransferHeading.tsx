import { Column, IconTile, Text, type IconName } from '../common';

interface TransferHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function TransferHeading({ icon, title, message }: TransferHeadingProps) {
  return (
    <Column gap="sm">
      <IconTile icon={icon} size={56} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
