import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCalendarOverview } from '../../hooks/googleCalendar/useCalendarOverview';
import { ListRow } from '../common';

export function GoogleCalendarRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useCalendarOverview();
  return (
    <ListRow
      icon="calendar"
      tone="follicular"
      label={t('googleCalendar.title')}
      value={status && t(`googleCalendar.status.${status}.value`)}
      onPress={() => navigation.navigate('GoogleCalendar')}
    />
  );
}
