import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Tone } from '../../constants/theme';
import { useExport, type ExportKind } from '../../hooks/transfer/useExport';
import { useTheme } from '../../hooks/useTheme';
import { Column, ListGroup, ListRow, type IconName } from '../common';
import { PrivacyNote } from './PrivacyNote';

const OPTIONS: { kind: ExportKind; icon: IconName; tone: Tone }[] = [
  { kind: 'everything', icon: 'archive', tone: 'primary' },
  { kind: 'cycle', icon: 'water', tone: 'menstruation' },
  { kind: 'habits', icon: 'checkmark-circle', tone: 'fertile' },
];

export function ExportOptions() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: startExport, isPending, variables: pendingKind } = useExport();
  const spinner = (
    <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
  );
  return (
    <Column gap="sm">
      <ListGroup title={t('transfer.export.title')}>
        {OPTIONS.map(({ kind, icon, tone }) => (
          <ListRow
            key={kind}
            icon={icon}
            tone={tone}
            label={t(`transfer.export.${kind}.label`)}
            description={t(`transfer.export.${kind}.description`)}
            trailing={isPending && pendingKind === kind ? spinner : undefined}
            disabled={isPending}
            onPress={() => startExport(kind)}
          />
        ))}
      </ListGroup>
      <PrivacyNote message={t('transfer.export.privacy')} />
    </Column>
  );
}
