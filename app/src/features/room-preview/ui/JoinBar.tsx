import { View } from 'react-native';
import { countdownText, useTranslation } from '@/shared/i18n';
import { failureText, PositionNeeded } from '@/shared/rooms';
import { Banner, Button, type ButtonProps, type Glyph } from '@/shared/ui';
import type { Entry, JoinCase, Obstacle } from '../model/join-case';
import type { Preview } from '../model/use-preview';
import { PasswordEntry } from './PasswordEntry';

const OBSTACLE_ICONS: Record<Obstacle, Glyph> = {
  closed: 'moon-outline',
  banned: 'ban-outline',
  outside: 'walk-outline',
  gone: 'moon-outline',
  noPosition: 'location-outline',
  offline: 'cloud-offline-outline',
  locked: 'timer-outline',
};

/** Keyed by its place, so that a button whose case changes keeps the focus. */
const Buttons = ({ main, other }: { main: ButtonProps; other?: ButtonProps | null }) => (
  <View className="flex-row flex-wrap gap-3">
    {other && <Button key="other" size="large" variant="secondary" className="grow" {...other} />}
    <Button key="main" size="large" className="shrink grow-[2]" {...main} />
  </View>
);

/** One button, a pair, the password field, or a disabled button whose label is the reason. */
export function JoinBar({ preview, joinCase }: { preview: Preview; joinCase: JoinCase }) {
  const { t } = useTranslation();
  const { passwordEntry, joining, failure, lockSeconds, enter, openChat } = preview;
  const obstacle = 'obstacle' in joinCase ? joinCase.obstacle : null;

  const way = (entry: Entry, label: string): ButtonProps => ({
    label,
    busy: joining?.asGuest === entry.asGuest,
    onPress: () => enter(entry),
  });
  const barred = (reason: Obstacle): ButtonProps => ({
    label: t(`roomPreview.barred.${reason}`, { time: countdownText(lockSeconds) }),
    disabled: true,
  });
  const open: ButtonProps = { label: t('roomPreview.open'), onPress: openChat };

  function buttons(): Parameters<typeof Buttons>[0] {
    switch (joinCase.kind) {
      case 'open':
        return { main: { ...open, icon: 'chatbubbles-outline', busy: joining !== null } };
      case 'guest':
        return { other: open, main: obstacle ? barred(obstacle) : way(joinCase.member, t('roomPreview.becomeMember')) };
      case 'join': {
        const { member, guest } = joinCase;
        const main = way(member, t(member.needsPassword ? 'roomPreview.joinWithPassword' : 'roomPreview.join'));
        if (guest) return { main, other: way(guest, t('roomPreview.joinAsGuest')) };
        return { main: { ...main, icon: member.needsPassword ? 'key-outline' : undefined } };
      }
      case 'barred':
        return { main: barred(joinCase.obstacle) };
    }
  }

  function notice() {
    if (obstacle === 'noPosition') return <PositionNeeded />;
    if (obstacle)
      return <Banner tone="neutral" icon={OBSTACLE_ICONS[obstacle]} text={t(`roomPreview.why.${obstacle}`)} />;
    return failure && joinCase.kind !== 'open' ? <Banner tone="error" text={failureText(failure)} /> : null;
  }

  const memberAction = joinCase.kind === 'guest' ? 'roomPreview.becomeMember' : 'roomPreview.join';
  return (
    <View testID="join-bar" className="gap-3">
      {passwordEntry ? (
        <PasswordEntry
          {...passwordEntry}
          action={t(passwordEntry.asGuest ? 'roomPreview.joinAsGuest' : memberAction)}
          busy={joining !== null}
          failure={failure}
        />
      ) : (
        <>
          {notice()}
          <Buttons {...buttons()} />
        </>
      )}
    </View>
  );
}
