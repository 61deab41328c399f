import { useAchievementAwards } from '../../hooks/achievements/useAchievementAwards';
import { AwardNotice } from './AwardNotice';

export function AchievementCelebration() {
  const { awardedCode, dismissAward } = useAchievementAwards();
  return (
    awardedCode && <AwardNotice key={awardedCode} code={awardedCode} onDismiss={dismissAward} />
  );
}
