import { isInside, type Boundary } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pingNow, usePosition } from '@/shared/position';

/**
 * Whether this device is inside a boundary; null without a fix. A step back in can be too short to cause a ping, so it
 * sends one and has the room read again. Until then `returning` is true, and the server's last word is out of date.
 */
export function useInside(boundary: Boundary | undefined, reread: () => Promise<unknown>) {
  const inside = usePosition(({ fix }) => (fix && boundary ? isInside(fix, boundary) : null));
  const { mutate, isPending } = useMutation({ mutationFn: () => pingNow().then(reread) });

  useEffect(() => {
    if (!boundary) return;
    return usePosition.subscribe(({ fix }, { fix: before }) => {
      if (fix && before && isInside(fix, boundary) && !isInside(before, boundary)) mutate();
    });
  }, [boundary, mutate]);

  return { inside, returning: isPending };
}
