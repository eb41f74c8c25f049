import type { RoomDetail } from '@hereabouts/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failedWith } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useStack } from '@/shared/routes';
import { EmptyState, QueryState } from '@/shared/ui';

export function NoRoom({ title, line }: { title: string; line?: string }) {
  const { t } = useTranslation();
  const stack = useStack();
  const action = { label: t('roomInfo.toNearby'), onPress: () => stack.popTo('Tabs', { screen: 'Nearby' }) };
  return <EmptyState icon="exit-outline" title={title} line={line} action={action} />;
}

type Props = { query: UseQueryResult<RoomDetail>; children: (room: RoomDetail) => ReactNode };

/** As QueryState, but a room that is hidden from you, or a mistyped link, offers a way on rather than a retry. */
export function RoomState({ query, children }: Props) {
  const { t } = useTranslation();
  if (!query.data && failedWith(query.error, 'not_found', 'invalid')) {
    return <NoRoom title={t('roomInfo.goneTitle')} line={t('roomInfo.goneLine')} />;
  }
  return <QueryState query={query}>{children}</QueryState>;
}
