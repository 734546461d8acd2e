import { useMemo } from "react";
import { useCompany } from "@/features/sync/hooks/useCompany";
import { useNow } from "@/features/sync/hooks/useNow";
import { type CalendarDate, DEFAULT_TIME_ZONE, isExpired } from "@/lib/dates";

export function useIsExpired(validUntil: CalendarDate): boolean {
  const now = useNow();
  const timeZone = useCompany()?.timeZone ?? DEFAULT_TIME_ZONE;
  return useMemo(() => isExpired(validUntil, now, timeZone), [validUntil, now, timeZone]);
}
