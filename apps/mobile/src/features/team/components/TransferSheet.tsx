import { useState } from "react";
import type { TeamMember } from "@/api/types";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { showToast } from "@/components/overlay/toasts";
import { RadioRow } from "@/components/RadioRow";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { useTeam, useTeamActions } from "@/features/team/hooks/useTeam";
import { formatQuantity } from "@/lib/text";

export function TransferSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const { transferQuotations } = useTeamActions();
  const colleagues = useTeam().data?.filter(({ active }) => active) ?? [];
  const [recipient, setRecipient] = useState<TeamMember | null>(null);

  async function transferTo({ id, name }: TeamMember): Promise<void> {
    const { quotationCount } = await transferQuotations(member.id, id);
    onClose();
    showToast({ message: `${formatQuantity(quotationCount, "quotation")} moved to ${name}` });
  }

  return (
    <ModalSheet
      title="Transfer to"
      subtitle="Customers move too, and the links keep working."
      onClose={onClose}
      footer={
        <Button
          label={`Transfer ${formatQuantity(member.openQuotationCount, "quotation")}`}
          disabled={!recipient}
          onPress={() => recipient && transferTo(recipient)}
        />
      }
    >
      <RowGroup>
        {colleagues.map((colleague) => (
          <RadioRow
            key={colleague.id}
            title={colleague.name}
            description={formatQuantity(colleague.openQuotationCount, "open quotation")}
            isSelected={colleague.id === recipient?.id}
            onSelect={() => setRecipient(colleague)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
