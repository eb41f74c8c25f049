import { useEffect } from 'react';
import type { WheelZoom } from './use-wheel-zoom';

const PIXELS_PER_LINE = 33;

export const useWheelZoom: WheelZoom = (view, onZoom) => {
  useEffect(() => {
    const element: unknown = view.current;
    if (!onZoom || !(element instanceof HTMLElement)) return;
    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      // A trackpad's pinch arrives as small steps of the wheel with Ctrl held.
      onZoom(2 ** (-pixels / (event.ctrlKey ? 80 : 240)), { x: event.clientX - left, y: event.clientY - top });
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [view, onZoom]);
};
