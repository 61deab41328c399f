import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The wellbeing disclaimer. It opens the page that explains the limits of predictions. */
export function Disclaimer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Disclaimer')}
      style={styles.container}
    >
      <Text variant="caption" color="textMuted" align="center">
        {t('disclaimer.summary')}{' '}
        <Text variant="caption" color="textMuted" style={styles.link}>
          {t('common.learnMore')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  link: { textDecorationLine: 'underline' },
});
