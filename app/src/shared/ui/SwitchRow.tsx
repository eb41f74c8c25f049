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

export function SwitchRow({ label, hint, icon, value, onChange, disabled, className, testID }: SwitchRowProps) {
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
      <SwitchPicture value={value} disabled={disabled} />
    </Touchable>
  );
}

/** The whole row is the control, so the switch takes no presses and no focus. */
function SwitchPicture({ value, disabled }: Pick<SwitchRowProps, 'value' | 'disabled'>) {
  const { colors } = useTheme();
  // On the web the thumb overhangs its track, where white would be lost on the page, so the frame is the track.
  const web = Platform.OS === 'web' && {
    frame: { inert: true, className: clsx('rounded-full p-[3px]', value ? 'bg-action' : 'bg-field-border') },
    paint: { activeTrackColor: colors.action, activeThumbColor: colors.onAction },
  };
  return (
    <View aria-hidden style={{ pointerEvents: 'none', opacity: disabled ? 0.4 : 1 }} {...(web && web.frame)}>
      <Switch
        value={value}
        thumbColor={colors.onAction}
        trackColor={{ true: colors.action, false: colors.fieldBorder }}
        {...(web && web.paint)}
      />
    </View>
  );
}
