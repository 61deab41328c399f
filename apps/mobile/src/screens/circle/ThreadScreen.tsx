import { useTranslation } from 'react-i18next';

import { GROUP_APPEARANCE } from '../../components/circle/groups';
import { Thread } from '../../components/circle/Thread';
import { Button, QueryView, Screen, ScreenHeader, StateView } from '../../components/common';
import { useThread } from '../../hooks/circle/useThread';
import type { ScreenProps } from '../../navigation/RootStack';

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { group, postId, opensComposer } = route.params;
  const { postQuery, repliesQuery } = useThread(postId);
  const { tone } = GROUP_APPEARANCE[group];
  const groupName = t(`circle.groups.${group}.name`);
  return (
    <Screen
      tint={tone}
      scrollable={!postQuery.data}
      header={<ScreenHeader title={t('circle.thread.title')} subtitle={groupName} />}
    >
      <QueryView
        query={postQuery}
        skeletonHeights={[150, 120]}
        offlineTitle={t('circle.offlineTitle')}
      >
        {(post) =>
          post ? (
            <Thread
              post={post}
              repliesQuery={repliesQuery}
              opensComposer={opensComposer}
              onRefreshed={() => void postQuery.refetch()}
            />
          ) : (
            <StateView
              icon="leaf"
              tone={tone}
              title={t('circle.thread.removedTitle')}
              message={t('circle.thread.removedMessage')}
            >
              <Button
                label={t('circle.thread.backToGroup', { group: groupName })}
                onPress={() => navigation.goBack()}
              />
            </StateView>
          )
        }
      </QueryView>
    </Screen>
  );
}
