import { MOTION } from '@hereabouts/contract';
import { useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { between, type Camera } from '../model/camera';

const ease = Easing.out(Easing.cubic);

/** The camera to draw with now, on its way to `target`. */
export function useGlide(target: Camera, glide: boolean): Camera {
  const eased = !useReducedMotion() && glide;
  const [step, setStep] = useState(target);
  const drawn = useRef(target);
  const { scale } = target;
  const { lat, lng } = target.center;
  if (!eased && step !== target) setStep(target);

  useEffect(() => {
    const [from, to] = [drawn.current, { center: { lat, lng }, scale }];
    if (!eased || (from.scale === scale && from.center.lat === lat && from.center.lng === lng)) {
      drawn.current = to;
      return;
    }
    const start = Date.now();
    let frame = requestAnimationFrame(function advance() {
      const share = (Date.now() - start) / MOTION.calm;
      drawn.current = share > 0 && share < 1 ? between(from, to, ease(share)) : to;
      setStep(drawn.current);
      if (drawn.current !== to) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, scale, eased]);

  return eased ? step : target;
}
