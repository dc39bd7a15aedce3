import { useEffect, useEffectEvent, type EffectCallback } from 'react';

/** Runs `effect` once, after the caller's first frame is on the screen. */
export function useEffectAfterPaint(effect: EffectCallback): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    let cleanUp: ReturnType<EffectCallback>;
    // The first callback runs before the frame is painted, and the second one after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => {
        cleanUp = runEffect();
      });
    });
    return () => {
      cancelAnimationFrame(frame);
      cleanUp?.();
    };
  }, []);
}
