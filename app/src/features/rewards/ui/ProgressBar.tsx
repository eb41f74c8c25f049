import { clsx } from 'clsx';
import { View } from 'react-native';

/** Decoration: the figures are always given as text beside it. */
export function ProgressBar({ share, className }: { share: number; className?: string }) {
  return (
    <View aria-hidden className={clsx('h-1.5 overflow-hidden rounded-full bg-field-border/25', className)}>
      <View className="h-full rounded-full bg-brand" style={{ width: `${share * 100}%` }} />
    </View>
  );
}
