import type { Palette } from '@hereabouts/contract';
import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { box: 'border-action bg-action', ink: 'onAction' },
  secondary: { box: 'border-field-border/50 bg-surface', ink: 'text' },
  ghost: { box: 'border-page/0', ink: 'actionText' },
  danger: { box: 'border-error bg-error', ink: 'onAction' },
  disabled: { box: 'border-sunken bg-sunken', ink: 'quiet' },
} satisfies Record<string, { box: string; ink: keyof Palette }>;

const SIZES = {
  small: 'min-h-[40px] rounded-sm px-3',
  medium: 'min-h-[46px] rounded-md px-4',
  large: 'min-h-[52px] rounded-lg px-5',
};

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  size?: keyof typeof SIZES;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  busy = false,
  className,
  onPress,
  ...rest
}: ButtonProps) {
  const { colors } = useTheme();
  const box = LOOKS[rest.disabled && variant !== 'ghost' ? 'disabled' : variant].box;
  const ink = LOOKS[rest.disabled ? 'disabled' : variant].ink;
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => !busy && onPress?.()}
      className={clsx('min-h-[44px] justify-center rounded-md', className)}
      {...rest}
    >
      <View className={clsx('flex-row items-center justify-center gap-2 border py-1', box, SIZES[size])}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[ink]} />
        ) : (
          icon && <Icon name={icon} size={18} color={ink} />
        )}
        <Text variant={size === 'large' ? 'title' : 'labelLarge'} color={ink} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
