import { clsx } from 'clsx';
import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../theme';
import { haptics } from './haptics';
import { IconTile, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  label: string;
  hint?: string;
  icon?: Glyph;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

/** The whole row is the control, so the switch inside is only its picture. */
const PICTURE_ONLY = Platform.select<object>({ web: { inert: true }, default: {} });

export function SwitchRow({ label, hint, icon, value, onChange, disabled, className, testID }: SwitchRowProps) {
  const { colors } = useTheme();
  const paint = Platform.select<object>({
    web: { activeTrackColor: colors.action, activeThumbColor: colors.onAction, style: { height: 24, width: 44 } },
    default: {},
  });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      testID={testID}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      className={clsx('min-h-[52px] flex-row items-center gap-3 rounded-md py-2', className)}
    >
      {icon && <IconTile name={icon} />}
      <View className="flex-1">
        <Text variant="titleSmall" color={disabled ? 'quiet' : 'text'}>
          {label}
        </Text>
        {hint && (
          <Text variant="bodySmall" color="quiet">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={{ pointerEvents: 'none' }} {...PICTURE_ONLY}>
        <Switch
          value={value}
          disabled={disabled}
          thumbColor={colors.onAction}
          trackColor={{ true: colors.action, false: colors.fieldBorder }}
          {...paint}
        />
      </View>
    </Touchable>
  );
}
