import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../common';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="center" wrap>
      {DOCUMENTS.map((document) => (
        <Button
          key={document}
          compact
          variant="text"
          label={t(`legal.${document}Link`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </Row>
  );
}
