import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { failedWith } from '../api/api-error';
import { errorText, useTranslation } from '../i18n';
import { useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: Glyph | ReactElement;
  title: string;
  line?: string;
  action?: ButtonProps;
  testID?: string;
};

export function EmptyState({ icon, title, line, action, testID }: EmptyStateProps) {
  return (
    <View testID={testID} className="grow items-center justify-center gap-2 px-6 py-8">
      {typeof icon === 'string' ? <Icon name={icon} size={48} color="quiet" /> : icon}
      <Text role="heading" variant="title" className="mt-1 max-w-[420px] text-center">
        {title}
      </Text>
      {line && (
        <Text color="quiet" className="max-w-[420px] text-center">
          {line}
        </Text>
      )}
      {action && <Button className="mt-2" {...action} />}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-label={label ?? t('common.loading')} size="large" color={colors.brand} />
      {label && <Text color="quiet">{label}</Text>}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={failedWith(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      line={errorText(error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** A spinner, then the data or an error with a retry. Data that was loaded stays through a failed refetch. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : <LoadingState />;
}
