import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '../common';

const POINTS = [
  { name: 'diagnosis', icon: 'search', tone: 'follicular' },
  { name: 'care', icon: 'medkit', tone: 'fertile' },
  { name: 'contraception', icon: 'alert-circle', tone: 'menstruation' },
] as const;

/** The three parts of the disclaimer that the user accepts. */
export function DisclaimerPoints() {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textMuted">{t('disclaimer.intro')}</Text>
      <ListGroup>
        {POINTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`disclaimer.points.${name}.title`)}
            description={t(`disclaimer.points.${name}.body`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
