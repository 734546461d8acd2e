import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { navigateBack } from "@/lib/navigation";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a large title and no back button. */
  isTab?: boolean;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab,
  actions,
  onBack = navigateBack,
}: ScreenHeaderProps) {
  if (isTab) {
    return (
      <View className="min-h-11 flex-row items-center gap-2">
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" tabular>
            {subtitle}
          </Text>
        ) : null}
        {actions}
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={CaretLeftIcon} label="Back" onPress={onBack} />
      <View className="flex-1 items-center">
        <Text role="heading" variant="subheading" numberOfLines={1} className="max-w-full">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" tone="secondary" numberOfLines={1} className="max-w-full">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
