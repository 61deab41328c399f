import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAchievements } from '../../hooks/achievements/useAchievements';
import { useFontScale } from '../../hooks/useTheme';
import { Card, Column, QueryFallback, Row, SectionHeader, Text } from '../common';
import { AchievementEmblem } from './AchievementEmblem';
import { formatEarnedCount } from './formatEarnedCount';

const EMBLEM_SIZE = 50;

export function AchievementSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const query = useAchievements();
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[156]} />;

  return (
    <Card onPress={() => navigation.navigate('Achievements')}>
      <SectionHeader title={t('achievements.title')} detail={formatEarnedCount(query.data)} />
      <Row align="flex-start" wrap style={styles.row}>
        {query.data.map(({ code, earnedAt }) => (
          <Column
            key={code}
            gap="xs"
            align="center"
            style={{ flexGrow: 1, flexBasis: EMBLEM_SIZE * fontScale }}
          >
            <AchievementEmblem code={code} earned={earnedAt !== null} size={EMBLEM_SIZE} />
            <Text variant="micro" color={earnedAt === null ? 'textMuted' : 'text'} align="center">
              {t(`achievements.${code}.name`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, rowGap: SPACING.sm } });
