import { useTranslation } from 'react-i18next';

import { Feed } from '../../components/circle/Feed';
import { GROUP_APPEARANCE } from '../../components/circle/groups';
import { IconButton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { useFeed } from '../../hooks/circle/useFeed';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/RootStack';

export function GroupFeedScreen({ navigation, route }: ScreenProps<'GroupFeed'>) {
  const { t } = useTranslation();
  const { group } = route.params;
  const query = useFeed(group);
  const isOnline = useIsOnline();
  return (
    <Screen
      tint={GROUP_APPEARANCE[group].tone}
      scrollable={!query.data}
      header={
        <ScreenHeader
          title={t(`circle.groups.${group}.name`)}
          subtitle={isOnline ? undefined : t('common.offline')}
          trailing={
            <IconButton
              icon="information-circle-outline"
              label={t('circle.rules.title')}
              onPress={() => navigation.navigate('CircleSafety')}
            />
          }
        />
      }
    >
      <QueryView
        query={query}
        skeletonHeights={[150, 172, 150]}
        offlineTitle={t('circle.offlineTitle')}
      >
        {(posts) => <Feed key={group} group={group} posts={posts} query={query} />}
      </QueryView>
    </Screen>
  );
}
