import { router } from "expo-router";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { View } from "react-native";
import type { TeamMember } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { RowGroup } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { QueryFallback } from "@/components/QueryFallback";
import { Row } from "@/components/Row";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { MemberAccess } from "@/features/team/components/MemberAccess";
import { useTeam } from "@/features/team/hooks/useTeam";
import { formatPhone } from "@/lib/phone";
import { joinDetails } from "@/lib/text";

function MemberDetails({ member }: { member: TeamMember }) {
  const isCurrentUser = useCurrentUser().id === member.id;
  return (
    <>
      <View className="items-center gap-1.5">
        <Avatar name={member.name} size={72} />
        <Text role="heading" variant="heading" className="mt-1 text-center">
          {member.name}
        </Text>
        <Text variant="caption" tone="secondary" className="text-center">
          {joinDetails([member.email, member.phone && formatPhone(member.phone)])}
        </Text>
        <Badge
          label={member.active ? "Active" : "Disabled"}
          tone={member.active ? "success" : "error"}
        />
      </View>
      <RowGroup>
        <Row
          icon={FileTextIcon}
          title="Quotations"
          value={`${member.openQuotationCount} open`}
          hasChevron
          onPress={() => router.navigate(`/admin/member/${member.id}`)}
        />
        <Row
          icon={LinkIcon}
          title="Shared links"
          hasChevron
          onPress={() => router.navigate(`/settings/links?memberId=${member.id}`)}
        />
      </RowGroup>
      {isCurrentUser ? (
        <Text variant="caption" tone="secondary" className="text-center">
          This is you. Change your password in Settings; another admin can change your access.
        </Text>
      ) : (
        <MemberAccess member={member} />
      )}
    </>
  );
}

export function MemberScreen({ memberId }: { memberId: string }) {
  const query = useTeam();
  const member = query.data?.find(({ id }) => id === memberId);
  return (
    <Screen title="Member">
      <ScreenScrollView>
        {member && <MemberDetails member={member} />}
        {!query.data && <QueryFallback query={query} />}
        {query.data && !member && (
          <EmptyState
            title="Member not found"
            message="Go back and choose someone from the team."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
