import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { Column, IconButton, Row, Text } from '../../common';

interface PagerHeaderProps {
  title: string;
  detail: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPage: (offset: -1 | 1) => void;
}

export function PagerHeader({
  title,
  detail,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onPage,
}: PagerHeaderProps) {
  return (
    <Row style={styles.header}>
      <Column flex={1}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
      <IconButton
        plain
        icon="chevron-back"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      <IconButton
        plain
        icon="chevron-forward"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { gap: 0, marginRight: -SPACING.md } });
