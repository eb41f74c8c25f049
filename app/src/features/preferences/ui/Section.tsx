import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { errorText, useTranslation } from '@/shared/i18n';
import { Banner, Card, Icon, IconTile, Text, type Glyph } from '@/shared/ui';

/** `saveError` is shown under the section whose change failed. */
export function Section({
  title,
  saveError,
  children,
}: PropsWithChildren<{ title: string; saveError?: Error | null }>) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="labelLarge" color="quiet" className="px-1">
        {title}
      </Text>
      {children}
      {saveError && <Banner tone="error" text={t('preferences.notSaved', { reason: errorText(saveError) })} />}
    </View>
  );
}

type LinkRowProps = { icon: Glyph; label: string; onPress: () => void; danger?: boolean; trailing?: Glyph | null };

export function LinkRow({ icon, label, onPress, danger = false, trailing = 'chevron-forward' }: LinkRowProps) {
  return (
    <Card padded={false} onPress={onPress} className="min-h-[56px] flex-row items-center gap-3 px-3.5 py-2">
      <IconTile name={icon} tone={danger ? 'error' : 'brand'} />
      <Text variant="titleSmall" color={danger ? 'errorText' : 'text'} className="flex-1">
        {label}
      </Text>
      {trailing && <Icon name={trailing} size={18} color="quiet" />}
    </Card>
  );
}
