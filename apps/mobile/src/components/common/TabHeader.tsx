import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Badge } from './Badge';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  overline?: string;
  /** Trailing `IconButton` elements. */
  children?: ReactNode;
}

/** The header of a tab's root screen, with the Offline chip. */
export function TabHeader({ title, overline, children }: TabHeaderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Row>
      <Row flex={1} gap="xs" justify="space-between" wrap>
        <Column style={{ maxWidth: '100%' }}>
          {overline !== undefined && (
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </Column>
        {!isOnline && <Badge icon="cloud-offline" tone="warning" label={t('common.offline')} />}
      </Row>
      {children}
    </Row>
  );
}
