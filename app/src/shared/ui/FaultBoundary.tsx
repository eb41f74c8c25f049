import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { queryClient } from '../api/query-client';
import { useTranslation } from '../i18n';
import { Screen } from './Screen';
import { EmptyState } from './States';

function Fault({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <EmptyState
        icon="bandage-outline"
        title={t('common.faultTitle')}
        line={t('common.faultLine')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** What the screen had loaded may be what broke it, so a retry loads that afresh. */
const forgetUnusedData = () => queryClient.removeQueries({ type: 'inactive' });

/** Shows a retry in place of children that threw, and leaves the rest of the app running. */
export function FaultBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={Fault} onReset={forgetUnusedData}>
      {children}
    </ErrorBoundary>
  );
}
