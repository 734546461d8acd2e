import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { Pressable, View } from "react-native";
import { Chip } from "@/components/Chip";
import { showErrorToast } from "@/components/overlay/toasts";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import type { useRecentQueries } from "../hooks/useRecentQueries";

interface RecentQueriesProps {
  recent: ReturnType<typeof useRecentQueries>;
  onSelect: (query: string) => void;
}

export function RecentQueries({ recent, onSelect }: RecentQueriesProps) {
  if (recent.queries.length === 0) return null;
  const clearButton = (
    <Pressable
      role="button"
      aria-label="Clear recent searches"
      onPress={() => recent.clearQueries().catch(showErrorToast)}
      className="-my-3.5 -mr-1 min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <Text variant="caption" weight="semibold" tone="accent">
        Clear
      </Text>
    </Pressable>
  );
  return (
    <Section title="Recent searches" detail={clearButton}>
      <View className="flex-row flex-wrap gap-2">
        {recent.queries.map((query) => (
          <Chip
            key={query}
            label={query}
            icon={ClockCounterClockwiseIcon}
            onPress={() => onSelect(query)}
          />
        ))}
      </View>
    </Section>
  );
}
