import type { QuotationState } from "@/api/types";
import { Badge, type BadgeTone } from "@/components/Badge";
import { STATE_LABELS } from "../lib/states";

const STATE_TONES: Record<QuotationState, BadgeTone> = {
  draft: "secondary",
  sent: "info",
  viewed: "accent",
  won: "success",
  lost: "error",
};

export function QuotationStateBadge({ state }: { state: QuotationState }) {
  return <Badge label={STATE_LABELS[state]} tone={STATE_TONES[state]} />;
}
