import type { Palette } from '@hereabouts/contract';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { CountBubble } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: Glyph;
  label: string;
  color?: keyof Palette;
  size?: number;
  /** Drawn as a bubble. Say it in `label` too. */
  count?: number;
};

export function IconButton({ icon, label, color = 'text', size = 24, count = 0, className, ...rest }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx('h-11 w-11 items-center justify-center rounded-full', className)}
      {...rest}
    >
      <Icon name={icon} size={size} color={rest.disabled ? 'fieldBorder' : color} />
      {count > 0 && (
        <View aria-hidden className="absolute right-0 top-0.5">
          <CountBubble count={count} />
        </View>
      )}
    </Touchable>
  );
}

/** The floating button, at the bottom right of its parent. Lists under it need `FAB_CLEARANCE` at their end. */
export function Fab({ icon, className, style, label, ...rest }: Omit<IconButtonProps, 'color' | 'size' | 'count'>) {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-action',
        className,
      )}
      style={[{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }, style]}
      {...rest}
    >
      <Icon name={icon} size={28} color="onAction" />
    </Touchable>
  );
}

export const FAB_CLEARANCE = 88;
