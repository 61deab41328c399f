import type { GroupSlug } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from '../common';

interface GroupDescriptionProps {
  group: GroupSlug;
  /** The text keeps its height while `NewPostsPill` covers it. */
  isCovered: boolean;
}

export function GroupDescription({ group, isCovered }: GroupDescriptionProps) {
  const { t } = useTranslation();
  return (
    <Text
      variant="label"
      color="textMuted"
      align="center"
      style={[styles.description, isCovered && styles.covered]}
    >
      {t(`circle.groups.${group}.description`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  description: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  covered: { opacity: 0 },
});
