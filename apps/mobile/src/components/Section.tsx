import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

interface SectionHeaderProps {
  title: string;
  /** Text or an element at the right edge, such as a subtotal. */
  detail?: ReactNode;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pb-2">
      <Text role="heading" variant="label" tone="secondary" numberOfLines={1} className="shrink">
        {title}
      </Text>
      {typeof detail === "string" ? (
        <Text variant="caption" weight="medium" tone="secondary" tabular>
          {detail}
        </Text>
      ) : (
        detail
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, detail, footnote, children }: SectionProps) {
  return (
    <View>
      <SectionHeader title={title} detail={detail} />
      {children}
      {footnote ? (
        <Text variant="caption" tone="secondary" className="px-1 pt-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
