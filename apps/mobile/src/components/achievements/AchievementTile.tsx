import { toLocalDate, type AchievementProgress } from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFontScale } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/formatters';
import { Card, Column, ProgressBar, Text } from '../common';
import { AchievementEmblem } from './AchievementEmblem';

const MIN_WIDTH = 130;

export function AchievementTile({ code, earnedAt, value, target }: AchievementProgress) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const name = t(`achievements.${code}.name`);
  return (
    <Card style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}>
      <Column gap="xs" align="center">
        <AchievementEmblem code={code} earned={earnedAt !== null} size={68} />
        <Text role="heading" weight={700} align="center">
          {name}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t(`achievements.${code}.goal`)}
        </Text>
      </Column>
      {earnedAt === null ? (
        <Column gap="xs">
          <ProgressBar label={name} progress={value / target} />
          <Text variant="caption" weight={700} color="textMuted" align="center">
            {t('habits.count', { doneCount: value, totalCount: target })}
          </Text>
        </Column>
      ) : (
        <Text variant="caption" weight={700} color="fertile" align="center">
          {t('achievements.earnedOn', {
            date: formatDate(toLocalDate(new Date(earnedAt)), 'shortDayMonthYear'),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, justifyContent: 'space-between' } });
