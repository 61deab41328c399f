import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column, IconTile, Row, Text } from '../common';
import { CommunityRules } from './CommunityRules';
import { GROUP_APPEARANCE, GROUP_SLUGS } from './groups';

export function CircleWelcome() {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs" align="center" style={styles.intro}>
        <Row style={styles.icons}>
          {GROUP_SLUGS.map((group) => (
            <IconTile key={group} size={40} {...GROUP_APPEARANCE[group]} />
          ))}
        </Row>
        <Text role="heading" variant="subtitle" align="center">
          {t('circle.rules.welcomeTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t('circle.rules.welcomeMessage')}
        </Text>
      </Column>
      <CommunityRules />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: SPACING.xs },
  icons: { marginBottom: SPACING.sm },
});
