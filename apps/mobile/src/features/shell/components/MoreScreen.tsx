import { router } from "expo-router";
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import { ChartLineUpIcon } from "phosphor-react-native/src/icons/ChartLineUp";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour";
import { StorefrontIcon } from "phosphor-react-native/src/icons/Storefront";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { Card, RowGroup } from "@/components/Card";
import type { IconSource } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { useCompany } from "@/features/sync/hooks/useCompany";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { formatQuantity, joinDetails } from "@/lib/text";

interface Destination {
  href: string;
  title: string;
  description: string;
  icon: IconSource;
}

// biome-ignore format: one row per destination
const MEMBER_DESTINATIONS: Destination[] = [
  { href: "/stats", title: "My stats", description: "Your pipeline and wins", icon: ChartLineUpIcon },
  { href: "/motion", title: "Motion", description: "A video of a light coming on", icon: FilmStripIcon },
  { href: "/settings/links", title: "Shared links", description: "Look-books and lights you sent", icon: LinkIcon },
  { href: "/settings", title: "Settings", description: "Password, theme and sync", icon: GearSixIcon },
];

// biome-ignore format: one row per destination
const ADMIN_DESTINATIONS: Destination[] = [
  { href: "/admin/dashboard", title: "Dashboard", description: "How the showroom is doing", icon: ChartBarIcon },
  { href: "/admin/team", title: "Team", description: "Members and their access", icon: UsersThreeIcon },
  { href: "/admin/catalog", title: "Catalog admin", description: "Products, photos and price lists", icon: SquaresFourIcon },
  { href: "/admin/company", title: "Company", description: "Branding, GSTIN and terms", icon: StorefrontIcon },
];

function DestinationGroup({ destinations }: { destinations: Destination[] }) {
  return (
    <RowGroup>
      {destinations.map(({ href, ...row }) => (
        <Row key={href} {...row} hasChevron onPress={() => router.navigate(href)} />
      ))}
    </RowGroup>
  );
}

export function MoreScreen() {
  const user = useCurrentUser();
  const company = useCompany();
  const { issues } = useSyncStatus();
  const isAdmin = user.role === "admin";
  return (
    <Screen title="More" isTab>
      <ScreenScrollView>
        <Card className="flex-row items-center gap-3.5 p-4">
          <Avatar name={user.name} size={52} />
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={2}>
              {user.name}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {joinDetails([isAdmin ? "Admin" : "Member", company?.name])}
            </Text>
          </View>
        </Card>
        {isAdmin && company?.name === "" && (
          <Banner
            message="Add your company's name and GSTIN. They appear on every quotation."
            action={{ label: "Set up", onPress: () => router.navigate("/admin/company") }}
          />
        )}
        {issues.length > 0 && (
          <Banner
            variant="error"
            message={`${formatQuantity(issues.length, "change")} to check after syncing.`}
            action={{ label: "Review", onPress: () => router.navigate("/settings/sync") }}
          />
        )}
        <DestinationGroup destinations={MEMBER_DESTINATIONS} />
        {isAdmin && (
          <Section title="Admin">
            <DestinationGroup destinations={ADMIN_DESTINATIONS} />
          </Section>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
