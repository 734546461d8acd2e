import { router } from "expo-router";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import type { QuotationVersion } from "@/api/types";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { showToast } from "@/components/overlay/toasts";
import { Screen } from "@/components/screen/Screen";
import { useDocument } from "@/features/sync/hooks/useDocument";
import { useNow } from "@/features/sync/hooks/useNow";
import { formatDateTime } from "@/lib/dates";
import { useEarlierVersions } from "../../hooks/useEarlierVersions";
import { useOncePerFocus } from "../../hooks/useOncePerFocus";
import { useQuotationActions } from "../../hooks/useQuotationActions";
import { QuotationNotFound } from "../QuotationNotFound";
import { QueryFallback } from "./QueryFallback";
import { ReadOnlyQuotation } from "./ReadOnlyQuotation";

const TITLE = "Earlier version";

const REASON_MESSAGES = {
  conflict: "This quotation was edited on two devices, and the later edit replaced this one.",
  sharedEdit: "You had sent this version before you updated it.",
};

function VersionDetails({ version }: { version: QuotationVersion }) {
  const { copyToDraft } = useQuotationActions();
  const runOnce = useOncePerFocus();
  const customer = useDocument("customers", version.customerId);
  const now = useNow();

  async function openCopy(): Promise<void> {
    const draft = await copyToDraft(version);
    router.replace(`/quotation/${draft.id}`);
    showToast({ message: `Copied to ${draft.number}`, tone: "success" });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={formatDateTime(version.updatedAt, now)}
      footer={
        <Button label="Copy to new draft" icon={CopyIcon} onPress={() => runOnce(openCopy)} />
      }
    >
      <ReadOnlyQuotation
        content={version}
        customer={customer}
        notice={<Banner message={REASON_MESSAGES[version.reason]} />}
      />
    </Screen>
  );
}

interface VersionScreenProps {
  quotationId: string;
  versionId: string;
}

export function VersionScreen({ quotationId, versionId }: VersionScreenProps) {
  const query = useEarlierVersions(quotationId);
  const version = query.data?.find(({ id }) => id === versionId);
  if (version) return <VersionDetails version={version} />;
  if (query.data) return <QuotationNotFound />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={query} />
    </Screen>
  );
}
