import { FileXIcon } from "phosphor-react-native/src/icons/FileX";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/screen/Screen";
import { navigateBack } from "@/lib/navigation";

export function QuotationNotFound() {
  return (
    <Screen title="Quotation">
      <EmptyState
        icon={FileXIcon}
        title="Quotation not found"
        message="It was deleted, moved to a colleague, or hasn't reached this phone yet."
      >
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
