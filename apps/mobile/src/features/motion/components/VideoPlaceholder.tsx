import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";

interface VideoPlaceholderProps {
  icon: IconSource;
  title: string;
  message: string;
  isError?: boolean;
  children?: ReactNode;
}

/** Stands where the video will be, until there is one. */
export function VideoPlaceholder({
  icon,
  title,
  message,
  isError,
  children,
}: VideoPlaceholderProps) {
  return (
    <Card className="min-h-56 items-center justify-center gap-1 p-6">
      <View
        className={`mb-2 h-14 w-14 items-center justify-center rounded-full ${isError ? "bg-error/10" : "bg-accent-3"}`}
      >
        <Icon source={icon} size={26} tone={isError ? "error" : "accent"} />
      </View>
      <Text
        role={isError ? "alert" : "status"}
        variant="subheading"
        tabular
        className="text-center"
      >
        {title}
      </Text>
      <Text variant="caption" tone="secondary" className="max-w-72 text-center">
        {message}
      </Text>
      {children ? <View className="mt-4 w-full max-w-64">{children}</View> : null}
    </Card>
  );
}
