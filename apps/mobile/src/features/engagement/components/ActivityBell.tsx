import { router } from "expo-router";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useActivity } from "@/features/engagement/hooks/useActivity";
import { isUnread } from "@/features/engagement/lib/activity";

export function ActivityBell() {
  const { query, lastReadAt } = useActivity();
  const unreadCount = query.data?.filter((entry) => isUnread(entry, lastReadAt)).length ?? 0;
  return (
    <View>
      <IconButton
        icon={BellIcon}
        label={unreadCount > 0 ? `Activity, ${unreadCount} new` : "Activity"}
        onPress={() => router.navigate("/activity")}
      />
      {unreadCount > 0 && (
        <View className="pointer-events-none absolute top-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-accent-9" />
      )}
    </View>
  );
}
