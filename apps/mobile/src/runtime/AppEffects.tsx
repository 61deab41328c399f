import { AchievementCelebration } from '../components/achievements/AchievementCelebration';
import { useAudioLifecycle } from '../hooks/audio/useAudioLifecycle';
import { useNotificationLifecycle } from '../hooks/notifications/useNotificationLifecycle';
import { usePremiumLifecycle } from '../hooks/premium/usePremiumLifecycle';
import { useShareSnapshotUpload } from '../hooks/sharing/useShareSnapshotUpload';
import { useBackgroundSync } from './useBackgroundSync';
import { useDeviceEvents } from './useDeviceEvents';
import { useTemporaryFileCleanup } from './useTemporaryFileCleanup';

/** Work that is independent of the visible screen. It is mounted when signed out too. */
export function AppEffects() {
  useDeviceEvents();
  useBackgroundSync();
  useNotificationLifecycle();
  usePremiumLifecycle();
  useShareSnapshotUpload();
  useAudioLifecycle();
  useTemporaryFileCleanup();
  return <AchievementCelebration />;
}
