import { router } from "expo-router";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { TeamMember } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { QueryFallback } from "@/components/QueryFallback";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { useTeam } from "@/features/team/hooks/useTeam";
import { formatQuantity } from "@/lib/text";

function MemberSection({ title, members }: { title: string; members: TeamMember[] }) {
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={title} detail={String(members.length)}>
      <RowGroup>
        {members.map((member) => (
          <Row
            key={member.id}
            title={member.name}
            description={
              member.active || member.openQuotationCount === 0
                ? member.email
                : `${formatQuantity(member.openQuotationCount, "open quotation")} to transfer`
            }
            leading={<Avatar name={member.name} />}
            trailing={member.role === "admin" && <Badge label="Admin" tone="accent" />}
            hasChevron
            onPress={() => router.navigate(`/admin/team/${member.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function TeamScreen() {
  const query = useTeam();
  const members = query.data;
  return (
    <Screen
      title="Team"
      floatingAction={
        members && (
          <Button
            label="Add member"
            icon={PlusIcon}
            isFloating
            onPress={() => router.navigate("/admin/team/new")}
          />
        )
      }
    >
      <ScreenScrollView>
        {members ? (
          <>
            <MemberSection title="Active" members={members.filter(({ active }) => active)} />
            <MemberSection title="Disabled" members={members.filter(({ active }) => !active)} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
