import type { Person } from '@hereabouts/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { call, queryKeys, refreshQuery } from '@/shared/api';
import { dateText, errorText, useTranslation } from '@/shared/i18n';
import {
  Avatar,
  Banner,
  Button,
  Card,
  CardList,
  EmptyState,
  Header,
  QueryState,
  Screen,
  Text,
  toast,
} from '@/shared/ui';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: queryKeys.blocks, queryFn: () => call('blocks') });
  const unblock = useMutation({
    mutationFn: ({ id }: Person) => call('unblock', { params: { userId: id } }),
    async onSuccess(_, { id, username }) {
      for (const queryKey of [queryKeys.nearby, queryKeys.profile(id)]) void refreshQuery(queryKey);
      await refreshQuery(queryKeys.blocks);
      toast(t('preferences.unblocked', { name: username }));
    },
  });

  return (
    <Screen header={<Header title={t('preferences.blocked')} />}>
      {unblock.error && <Banner tone="error" className="mx-4 mt-3" text={errorText(unblock.error)} />}
      <QueryState query={query}>
        {({ blocks }) =>
          blocks.length === 0 ? (
            <EmptyState
              icon="ban-outline"
              title={t('preferences.noneBlocked')}
              line={t('preferences.noneBlockedLine')}
            />
          ) : (
            <CardList
              topSpace={12}
              data={blocks}
              keyExtractor={({ user }) => user.id}
              renderItem={({ user, createdAt }) => (
                <Card padded={false} className="grow flex-row items-center gap-3 p-3">
                  <Avatar person={user} />
                  <View className="flex-1">
                    <Text variant="title" numberOfLines={1}>
                      {user.username}
                    </Text>
                    <Text variant="bodySmall" color="quiet">
                      {t('preferences.blockedOn', { date: dateText(createdAt) })}
                    </Text>
                  </View>
                  <Button
                    variant="secondary"
                    size="small"
                    label={t('preferences.unblock')}
                    aria-label={t('preferences.unblockName', { name: user.username })}
                    busy={unblock.isPending && unblock.variables.id === user.id}
                    onPress={() => unblock.mutate(user)}
                  />
                </Card>
              )}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
