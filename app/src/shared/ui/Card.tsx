import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  onPress?: () => void;
  selected?: boolean;
  /** Turn off to set the padding in `className`. */
  padded?: boolean;
};

export function Card({ onPress, selected = false, padded = true, className, ...rest }: CardProps) {
  const look = clsx(
    'rounded-lg border bg-surface',
    selected ? 'border-brand' : 'border-border',
    padded && 'p-4',
    className,
  );
  return onPress ? <Touchable onPress={onPress} className={look} {...rest} /> : <View className={look} {...rest} />;
}
