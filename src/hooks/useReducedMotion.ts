import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Reanimated has the same hook, but importing it would load that library before Today is drawn.
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
