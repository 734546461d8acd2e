import Constants from "expo-constants";
import { router } from "expo-router";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useState } from "react";
import { RowGroup } from "@/components/Card";
import { showErrorToast } from "@/components/overlay/toasts";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Screen } from "@/components/screen/Screen";
import { ScreenScrollView } from "@/components/screen/ScreenScrollView";
import { Text } from "@/components/Text";
import { useCurrentUser } from "@/features/auth/hooks/useSession";
import { PhoneSheet } from "@/features/settings/components/PhoneSheet";
import { useConfirmedSignOut } from "@/features/settings/hooks/useConfirmedSignOut";
import { useThemePreference } from "@/features/settings/hooks/useThemePreference";
import { describeSync } from "@/features/settings/lib/describeSync";
import { useSyncStatus } from "@/features/sync/hooks/useSyncStatus";
import { formatPhone } from "@/lib/phone";

const THEME_OPTIONS = [
  { value: "system", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsScreen() {
  const user = useCurrentUser();
  const sync = describeSync(useSyncStatus());
  const { preference, setPreference } = useThemePreference();
  const signOut = useConfirmedSignOut();
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <Section title="Account" footnote="Clients see your number on your links and PDFs.">
          <RowGroup>
            <Row icon={EnvelopeSimpleIcon} title="Email" description={user.email} />
            <Row
              icon={PhoneIcon}
              title="Phone"
              description={user.phone ? formatPhone(user.phone) : "Add your number"}
              hasChevron
              onPress={() => setIsEditingPhone(true)}
            />
            <Row
              icon={LockKeyIcon}
              title="Change password"
              hasChevron
              onPress={() => router.navigate("/settings/password")}
            />
          </RowGroup>
        </Section>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={preference ?? "system"}
            onChange={(value) => setPreference(value).catch(showErrorToast)}
          />
        </Section>
        <Section title="This phone">
          <RowGroup>
            <Row
              icon={ArrowsClockwiseIcon}
              title="Sync status"
              description={sync.title}
              hasChevron
              onPress={() => router.navigate("/settings/sync")}
            />
            <Row icon={SignOutIcon} title="Sign out" tone="error" onPress={signOut} />
          </RowGroup>
        </Section>
        <Text variant="footnote" tone="secondary" className="text-center">
          Candela {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
      {isEditingPhone && <PhoneSheet onClose={() => setIsEditingPhone(false)} />}
    </Screen>
  );
}
