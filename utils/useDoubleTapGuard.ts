import { useEffect, useState } from "react";

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns true for DOUBLE_TAP_INTERVAL_MS after mount and after each change of `viewName`. A button
 * that appears where another one was just pressed is disabled for that time.
 */
export const useDoubleTapGuard = (viewName: string): boolean => {
  const [enabledViewName, setEnabledViewName] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setEnabledViewName(viewName), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [viewName]);

  return enabledViewName !== viewName;
};
