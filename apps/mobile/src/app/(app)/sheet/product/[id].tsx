import { router, useLocalSearchParams } from "expo-router";
import { SpecSheet } from "@/features/catalog/components/SpecSheet";
import { DraftsWithProductNote } from "@/features/quotations/components/DraftsWithProductNote";
import { useShareLookbook } from "@/features/sharing/hooks/useShareLookbook";

export default function SpecSheetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { shareLookbook } = useShareLookbook();
  return (
    <SpecSheet
      productId={id}
      note={<DraftsWithProductNote productId={id} />}
      onShare={() => shareLookbook([id])}
      onAddToQuotation={() => router.replace(`/sheet/add-to-quotation?productId=${id}`)}
    />
  );
}
