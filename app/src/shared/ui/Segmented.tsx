import { clsx } from 'clsx';
import { View } from 'react-native';
import { CountBubble } from './Badge';
import { haptics } from './haptics';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Glyph; count?: number; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const { label, options, value, onChange, className } = props;
  return (
    <View role="radiogroup" aria-label={label} className={clsx('flex-row rounded-md bg-sunken', className)}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'actionText' : 'quiet';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => {
              if (chosen) return;
              haptics.select();
              onChange(option.value);
            }}
            className="min-h-[44px] flex-1 rounded-md p-[3px]"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] border px-2',
                chosen ? 'border-field-border/40 bg-surface' : 'border-sunken bg-sunken',
                option.disabled && 'opacity-50',
              )}
            >
              {option.icon && <Icon name={option.icon} size={16} color={ink} />}
              <Text variant="labelLarge" color={ink} className="shrink text-center">
                {option.label}
              </Text>
              {option.count ? <CountBubble count={option.count} /> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
