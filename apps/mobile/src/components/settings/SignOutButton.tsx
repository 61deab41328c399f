import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/auth/useSignOut';
import { Button } from '../common';

export function SignOutButton({ scope }: { scope: 'thisDevice' | 'allDevices' }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="secondary"
      icon={scope === 'thisDevice' ? 'log-out-outline' : 'phone-portrait-outline'}
      label={t(`settings.signOut.${scope}`)}
      loading={signOut.isPending}
      onPress={() => signOut.mutate(scope)}
    />
  );
}
