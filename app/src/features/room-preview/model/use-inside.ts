import { isInside, type Boundary, type Fix } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pingNow, usePosition } from '@/shared/position';

/**
 * Whether this device is inside a boundary; null without a fix. On a first fix, or a step back in, it pings and
 * has the room read again. Until then `returning` is true, and the server's last word is out of date.
 */
export function useInside(boundary: Boundary | undefined, reread: () => Promise<unknown>) {
  const inside = usePosition(({ fix }) => (fix && boundary ? isInside(fix, boundary) : null));
  const { mutate, isPending } = useMutation({ mutationFn: () => pingNow().then(reread) });

  useEffect(() => {
    const admits = (fix: Fix | null) => fix !== null && (!boundary || isInside(fix, boundary));
    return usePosition.subscribe((now, before) => admits(now.fix) && !admits(before.fix) && mutate());
  }, [boundary, mutate]);

  return { inside, returning: isPending };
}
