// React Native's RefreshControl does nothing in a browser, where phones pull all the same.
import { useRef, useState } from 'react';
import { ActivityIndicator, View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/shared/theme';
import { Icon } from '@/shared/ui';
import { RAISED } from './raised';

const PULL_NEEDED = 80;
const fingerY = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches[0]?.pageY ?? 0;

/** The scroll view wraps itself in its `refreshControl`, so it is this one's first child. */
export function PullToRefresh({ refreshing, onRefresh, style, children }: RefreshControlProps) {
  const { colors } = useTheme();
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);
  const progress = refreshing ? 1 : pulled / PULL_NEEDED;

  function begin(event: GestureResponderEvent) {
    const scroller = (event.currentTarget as unknown as HTMLElement).firstElementChild;
    startY.current = scroller && scroller.scrollTop <= 0 ? fingerY(event) : null;
  }

  function follow(event: GestureResponderEvent) {
    if (startY.current !== null) setPulled(Math.max(0, Math.min(PULL_NEEDED, fingerY(event) - startY.current)));
  }

  function end() {
    if (pulled === PULL_NEEDED) onRefresh?.();
    setPulled(0);
  }

  return (
    <View
      style={[style, { flex: 1 }]}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {progress > 0 && (
        <View
          aria-hidden
          className="absolute h-10 w-10 items-center justify-center self-center rounded-full bg-surface"
          style={[RAISED, { top: 24 * progress, opacity: progress, transform: [{ rotate: `${360 * progress}deg` }] }]}
        >
          {refreshing ? <ActivityIndicator color={colors.brand} /> : <Icon name="refresh" color="actionText" />}
        </View>
      )}
    </View>
  );
}
