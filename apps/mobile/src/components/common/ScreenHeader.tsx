import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leading = 'back', trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${leading}`)}
        onPress={() => navigation.goBack()}
      />
      <Column flex={1}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={{ minWidth: MIN_TOUCH_SIZE }}>{trailing}</View>
    </Row>
  );
}
