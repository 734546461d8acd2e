import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { UserCheckIcon } from "phosphor-react-native/src/icons/UserCheck";
import { useState } from "react";
import type { TeamMember, User } from "@/api/types";
import { RowGroup } from "@/components/Card";
import { requestConfirmation } from "@/components/overlay/dialogs";
import { showErrorToast, showToast } from "@/components/overlay/toasts";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { ResetPasswordSheet } from "@/features/team/components/ResetPasswordSheet";
import { RolePicker } from "@/features/team/components/RolePicker";
import { TransferSheet } from "@/features/team/components/TransferSheet";
import { useTeamActions } from "@/features/team/hooks/useTeam";
import { formatQuantity } from "@/lib/text";

/** What an admin can change about a colleague's account. */
export function MemberAccess({ member }: { member: TeamMember }) {
  const { updateMember } = useTeamActions();
  const [openSheet, setOpenSheet] = useState<"password" | "transfer" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function changeRole(role: User["role"]): Promise<void> {
    const isPromotion = role === "admin";
    const isConfirmed =
      role !== member.role &&
      (await requestConfirmation({
        title: `Make ${member.name} ${isPromotion ? "an admin" : "a member"}?`,
        message: isPromotion
          ? "They will see everyone's quotations, and can change the team and the catalog."
          : "They will see only their own quotations.",
        confirmLabel: "Change role",
      }));
    if (isConfirmed) {
      await updateMember(member.id, { role });
    }
  }

  async function disableMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Disable ${member.name}?`,
      message: "They are signed out at once. Their links stay open and show the company's contact.",
      confirmLabel: "Disable",
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateMember(member.id, { active: false });
    }
  }

  async function enableMember(): Promise<void> {
    await updateMember(member.id, { active: true });
    showToast({ message: `${member.name} can sign in again` });
  }

  return (
    <>
      {member.active && (
        <RolePicker
          value={member.role}
          onChange={(role) => changeRole(role).catch(showErrorToast)}
        />
      )}
      <Section title="Access">
        <RowGroup>
          {!member.active && member.openQuotationCount > 0 && (
            <Row
              icon={ArrowsLeftRightIcon}
              title="Transfer open quotations"
              description={`Hand ${formatQuantity(member.openQuotationCount, "quotation")} to a colleague`}
              onPress={() => setOpenSheet("transfer")}
            />
          )}
          <Row icon={LockKeyIcon} title="Reset password" onPress={() => setOpenSheet("password")} />
          {member.active ? (
            <Row icon={ProhibitIcon} title="Disable member" tone="error" onPress={disableMember} />
          ) : (
            <Row icon={UserCheckIcon} title="Enable member" onPress={enableMember} />
          )}
        </RowGroup>
      </Section>
      {openSheet === "password" && <ResetPasswordSheet member={member} onClose={closeSheet} />}
      {openSheet === "transfer" && <TransferSheet member={member} onClose={closeSheet} />}
    </>
  );
}
