import { Badge } from "@/components/Badge";
import { useIsViewingNow } from "@/features/engagement/hooks/useIsViewingNow";

export function ViewingNowBadge({ quotationId }: { quotationId: string }) {
  return useIsViewingNow(quotationId) ? <Badge label="Viewing now" tone="success" /> : null;
}
