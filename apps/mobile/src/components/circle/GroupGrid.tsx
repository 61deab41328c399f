import { useNavigation } from '@react-navigation/native';
import type { GroupSlug } from '@tidelle/api-client';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createStyles, useFontScale, useTheme } from '../../hooks/useTheme';
import { Card, Column, Icon, Row, Text } from '../common';
import { GROUP_APPEARANCE, GROUP_SLUGS } from './groups';

/** The width that the longest word of a group name needs at font scale 1. */
const MIN_CARD_WIDTH = 136;

function GroupCard({ group }: { group: GroupSlug }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const { icon, tone } = GROUP_APPEARANCE[group];
  return (
    <Card
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
      onPress={() => navigation.navigate('GroupFeed', { group })}
    >
      <LinearGradient
        colors={[colors[`${tone}Tint`], colors.surface]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Column align="center" justify="center" style={styles.icon}>
        <Icon name={icon} size={22} color={tone} />
      </Column>
      <Column>
        <Text weight={700}>{t(`circle.groups.${group}.name`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`circle.groups.${group}.description`)}
        </Text>
      </Column>
    </Card>
  );
}

export function GroupGrid() {
  return (
    <Row wrap gap="md" align="stretch">
      {GROUP_SLUGS.map((group) => (
        <GroupCard key={group} group={group} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: 168,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  icon: { width: 48, height: 48, borderRadius: RADIUS.control, backgroundColor: colors.surface },
}));
