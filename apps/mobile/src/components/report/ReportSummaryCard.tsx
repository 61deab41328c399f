import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { createStyles, useFontScale } from '../../hooks/useTheme';
import type { ReportContent } from '../../services/report/reportContent';
import { Card, Column, Row, Text } from '../common';

const MIN_FIGURE_WIDTH = 116;

export function ReportSummaryCard({ content }: { content: ReportContent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <Card>
      <Column style={styles.header}>
        <Text role="heading" variant="subtitle">
          {t('report.document.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {content.subtitle}
        </Text>
      </Column>
      <Row gap="md" align="flex-start" wrap>
        {content.figures.map(({ label, value, detail }) => (
          <Column
            key={label}
            accessible
            style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
          >
            <Text variant="caption" weight={600}>
              {label}
            </Text>
            <Text variant="heading" weight={800} color="primary">
              {value}
            </Text>
            <Text variant="micro" weight={500} color="textMuted">
              {detail}
            </Text>
          </Column>
        ))}
      </Row>
      {content.exclusionNotice !== null && (
        <Text variant="caption" weight={600}>
          {content.exclusionNotice}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: SPACING.md, borderBottomWidth: 2, borderColor: colors.primary },
  figure: { flexGrow: 1 },
}));
