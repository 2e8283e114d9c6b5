import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { OnZoom } from './use-wheel-zoom';

/** A wheel has no end, so a rest this long stands for one. */
const REST_MS = 120;

export function useWheelZoom(target: RefObject<HTMLElement | null>, onZoom: OnZoom, onEnd: () => void): void {
  const zoom = useEffectEvent(onZoom);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    const element = target.current!;
    let rest: ReturnType<typeof setTimeout> | undefined;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoom(Math.exp(-event.deltaY / 500), { x: event.clientX - left, y: event.clientY - top });
      clearTimeout(rest);
      rest = setTimeout(() => end(), REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => {
      element.removeEventListener('wheel', onWheel);
      clearTimeout(rest);
    };
  }, [target]);
}
