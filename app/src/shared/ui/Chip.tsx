import { clsx } from 'clsx';
import { View } from 'react-native';
import { haptics } from './haptics';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  selected?: boolean;
  icon?: Glyph;
  /** `radio` for one of a set, `button` for a chip that has no state. */
  role?: 'checkbox' | 'radio' | 'button';
};

export function Chip({ label, selected = false, icon, role = 'checkbox', onPress, className, ...rest }: ChipProps) {
  const ink = selected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        haptics.select();
        onPress?.();
      }}
      className={clsx('min-h-[44px] min-w-[44px] justify-center rounded-full', className)}
      {...rest}
    >
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          selected ? 'border-action bg-action' : 'border-field-border/40 bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="labelLarge" color={ink} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
