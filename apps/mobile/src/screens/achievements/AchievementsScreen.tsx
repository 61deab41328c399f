import { useTranslation } from 'react-i18next';

import { AchievementTile } from '../../components/achievements/AchievementTile';
import { formatEarnedCount } from '../../components/achievements/formatEarnedCount';
import { TrophyBanner } from '../../components/achievements/TrophyBanner';
import { QueryView, Row, Screen, ScreenHeader } from '../../components/common';
import { useAchievements } from '../../hooks/achievements/useAchievements';

export function AchievementsScreen() {
  const { t } = useTranslation();
  const query = useAchievements();
  return (
    <Screen header={<ScreenHeader title={t('achievements.title')} />}>
      <QueryView query={query} skeletonHeights={[84, 200, 200]}>
        {(achievements) => (
          <>
            <TrophyBanner
              title={formatEarnedCount(achievements)}
              message={t('achievements.keepHint')}
            />
            <Row gap="md" align="stretch" wrap>
              {achievements.map((achievement) => (
                <AchievementTile key={achievement.code} {...achievement} />
              ))}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
