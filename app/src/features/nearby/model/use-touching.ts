import { SECOND } from '@hereabouts/contract';
import { useEffect, useState } from 'react';
import type { GestureResponderEvent, PointerEvent, ViewProps } from 'react-native';

/** A press ends a moment after the finger lifts, and a second tap may follow. */
export const SETTLE_FOR = 0.4 * SECOND;

/** Whether a finger or a mouse button is down on the view that gets `handlers`, or has only just been lifted. */
export function useTouching() {
  const [phase, setPhase] = useState<'idle' | 'down' | 'lifted'>('idle');

  useEffect(() => {
    if (phase !== 'lifted') return;
    const timer = setTimeout(() => setPhase('idle'), SETTLE_FOR);
    return () => clearTimeout(timer);
  }, [phase]);

  const press = () => setPhase('down');
  const lift = () => setPhase((now) => (now === 'down' ? 'lifted' : now));
  const liftLastFinger = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches.length === 0 && lift();
  // A browser ends a finger's pointer events when it starts to scroll, though the finger is still down.
  const liftMouse = ({ nativeEvent }: PointerEvent) => nativeEvent.pointerType !== 'touch' && lift();

  const handlers = {
    onTouchStart: press,
    onTouchEnd: liftLastFinger,
    onTouchCancel: lift,
    onPointerDown: press,
    onPointerUp: lift,
    onPointerLeave: liftMouse,
  } satisfies ViewProps;

  return { touching: phase !== 'idle', handlers };
}
