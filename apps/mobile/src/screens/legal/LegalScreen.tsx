import { useTranslation } from 'react-i18next';

import { SupportContactRow } from '../../components/circle/SupportContactRow';
import {
  ArticleSection,
  Column,
  ListGroup,
  Screen,
  ScreenHeader,
  Text,
  type IconName,
} from '../../components/common';
import { DisclaimerPoints } from '../../components/cycle/DisclaimerPoints';
import { SPACING, type Tone } from '../../constants/theme';
import { useSupportEmail } from '../../hooks/circle/useSupportEmail';
import type { legal } from '../../i18n/en';
import { formatDate } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/RootStack';

type SectionId = keyof typeof legal.privacy.sections | keyof typeof legal.terms.sections;

const REVISION_DATE = '2027-01-10';

const SECTION_ICONS: Record<SectionId, { icon: IconName; tone: Tone }> = {
  access: { icon: 'eye', tone: 'warning' },
  account: { icon: 'person', tone: 'primary' },
  availability: { icon: 'information-circle', tone: 'follicular' },
  cancellation: { icon: 'arrow-undo', tone: 'menstruation' },
  circle: { icon: 'chatbubbles', tone: 'pms' },
  collection: { icon: 'server', tone: 'primary' },
  content: { icon: 'create', tone: 'fertile' },
  control: { icon: 'options', tone: 'fertile' },
  device: { icon: 'lock-closed', tone: 'fertile' },
  logging: { icon: 'list', tone: 'primary' },
  premium: { icon: 'star', tone: 'warning' },
  providers: { icon: 'business', tone: 'follicular' },
  sharing: { icon: 'link', tone: 'menstruation' },
};

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { document } = route.params;
  const supportEmail = useSupportEmail();
  const { title, heading, intro, sections } = t(`legal.${document}`, { returnObjects: true });
  return (
    <Screen tint="primary" header={<ScreenHeader title={title} />}>
      <Column gap="sm" style={{ paddingVertical: SPACING.sm }}>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="textMuted">{intro}</Text>
      </Column>
      {document === 'terms' && <DisclaimerPoints />}
      {Object.entries(sections).map(([sectionId, section]) => (
        <ArticleSection key={sectionId} {...SECTION_ICONS[sectionId as SectionId]} {...section} />
      ))}
      {supportEmail !== null && (
        <ListGroup title={t('legal.contactTitle')}>
          <SupportContactRow />
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('legal.updatedOn', { date: formatDate(REVISION_DATE, 'dayMonthYear') })}
      </Text>
    </Screen>
  );
}
