import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/**
 * Guards an action that ends by leaving the screen. Its button stays on screen during the
 * transition, so further calls are ignored until the action fails or the screen regains focus.
 */
export function useOncePerFocus(): (action: () => Promise<void>) => Promise<void> {
  const hasRun = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasRun.current = false;
    }, []),
  );
  return async (action) => {
    if (hasRun.current) return;
    hasRun.current = true;
    try {
      await action();
    } catch (error) {
      hasRun.current = false;
      throw error;
    }
  };
}
