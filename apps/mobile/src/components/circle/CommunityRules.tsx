import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '../common';

const RULES = [
  { name: 'kindness', icon: 'heart', tone: 'menstruation' },
  { name: 'privacy', icon: 'eye-off', tone: 'primary' },
  { name: 'experience', icon: 'medkit', tone: 'fertile' },
  { name: 'advertising', icon: 'pricetag', tone: 'warning' },
  { name: 'reporting', icon: 'flag', tone: 'follicular' },
] as const;

export function CommunityRules({ title }: { title?: string }) {
  const { t } = useTranslation();
  const { points, enforcement } = t('circle.rules', { returnObjects: true });
  return (
    <>
      <ListGroup title={title}>
        {RULES.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            label={points[name].title}
            description={points[name].body}
            {...appearance}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        {enforcement}
      </Text>
    </>
  );
}
