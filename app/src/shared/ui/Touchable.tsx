import { clsx } from 'clsx';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

type KeyPress = { key: string; repeat: boolean; preventDefault(): void };

/** Anything that can be pressed: a button unless given another role, and dimmed while it is held. */
export function Touchable({ role = 'button', className, onPress, disabled, ...rest }: TouchableProps) {
  // In a browser, Space presses only buttons, though it should work switches, radios and tabs too.
  const spaceKey = role !== 'button' && {
    onKeyDown(event: KeyPress) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      className={clsx('active:opacity-70', className)}
      {...spaceKey}
      {...rest}
    />
  );
}
