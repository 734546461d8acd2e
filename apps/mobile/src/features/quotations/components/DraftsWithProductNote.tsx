import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { Banner } from "@/components/Banner";
import { useDraftsWithProduct } from "@/features/quotations/hooks/useDraftsWithProduct";
import { navigateFromSheet } from "@/lib/navigation";
import { formatQuantity } from "@/lib/text";

const MAX_NAMED_DRAFT_COUNT = 2;

export function DraftsWithProductNote({ productId }: { productId: string }) {
  const drafts = useDraftsWithProduct(productId);
  const [latestDraft] = drafts;
  if (!latestDraft) {
    return null;
  }
  const names = drafts.slice(0, MAX_NAMED_DRAFT_COUNT).map(({ title, qty }) => `${title} (${qty})`);
  const otherCount = drafts.length - names.length;
  const others = otherCount > 0 ? ` and ${formatQuantity(otherCount, "more draft")}` : "";
  return (
    <Banner
      icon={FileTextIcon}
      message={`Already in ${names.join(", ")}${others}`}
      action={{
        label: "Open",
        onPress: () => navigateFromSheet(`/quotation/${latestDraft.quotationId}`),
      }}
    />
  );
}
