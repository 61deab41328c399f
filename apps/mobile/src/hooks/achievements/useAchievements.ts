import { listAchievementProgress } from '../../database/repositories/achievementRepository';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export function useAchievements() {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['achievements', today],
    read: (queries) => listAchievementProgress(queries, today),
    dependsOnRecord: () => true,
  });
}
