import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScreenHeader, Sheet } from '../../components/common';
import { CreatedLink } from '../../components/sharing/CreatedLink';
import { ShareFooter } from '../../components/sharing/ShareFooter';
import { ShareForm } from '../../components/sharing/ShareForm';
import { ShareLinks } from '../../components/sharing/ShareLinks';
import { ViewerAccessCard } from '../../components/sharing/ViewerAccessCard';
import { useCreateShare, useShareList } from '../../hooks/sharing/useShares';

export function ShareCycleScreen() {
  const { t } = useTranslation();
  const listQuery = useShareList();
  const creation = useCreateShare();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function closeSheet() {
    setIsFormOpen(false);
    // A pending request reopens the sheet when it succeeds, because its URL is returned only once.
    if (!creation.isPending) creation.reset();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('sharing.title')} />}
      footer={
        listQuery.data && (
          <ShareFooter
            shareList={listQuery.data}
            onCreate={() => setIsFormOpen(true)}
            onRenewed={() => void listQuery.refetch()}
          />
        )
      }
      onRefresh={listQuery.refetch}
    >
      <QueryView
        query={listQuery}
        skeletonHeights={[160, 260]}
        offlineTitle={t('sharing.offlineTitle')}
      >
        {(shareList) => (
          <>
            <ShareLinks {...shareList} />
            <ViewerAccessCard />
          </>
        )}
      </QueryView>
      {(isFormOpen || creation.isSuccess) && (
        <Sheet
          title={t(creation.isSuccess ? 'sharing.created.title' : 'sharing.create.open')}
          onClose={closeSheet}
        >
          {creation.isSuccess ? (
            <CreatedLink {...creation.data} />
          ) : (
            <ShareForm
              isSubmitting={creation.isPending}
              submitError={creation.error}
              onSubmit={creation.mutate}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
