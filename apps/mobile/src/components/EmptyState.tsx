import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { Button } from "@/components/Button";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { PressAction } from "@/components/usePressAction";
import { usePalette } from "@/lib/theme";

const LAMP_PATH =
  "M100 42v20M82 70v-3a5 5 0 0 1 5-5h26a5 5 0 0 1 5 5v3a46 46 0 0 1 27 41H55a46 46 0 0 1 27-41zM86 111v3a14 14 0 0 0 28 0v-3";

function Illustration({ icon }: { icon?: IconSource }) {
  const palette = usePalette();
  const gradientId = useId().replace(/\W/g, "");
  return (
    <View aria-hidden className="-mb-7 h-[200px] w-[200px] items-center justify-center">
      <Svg viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={palette.accent[9]} stopOpacity={0.42} />
            <Stop offset={1} stopColor={palette.accent[9]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={100} cy={108} r={92} fill={`url(#${gradientId})`} />
        {!icon && (
          <Path
            d={LAMP_PATH}
            fill="none"
            stroke={palette.gray[12]}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {icon && (
        <View>
          <Icon source={icon} size={84} weight="thin" />
        </View>
      )}
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the pendant lamp. */
  icon?: IconSource;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-4 pb-8">
      <Illustration icon={icon} />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="mt-2 max-w-72 text-center">
        {message}
      </Text>
      {children ? <View className="mt-5 min-w-44 gap-2">{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  /** Shows "Needs connection" instead of "Something went wrong". */
  isOffline?: boolean;
  onRetry: PressAction;
}

export function ErrorState({ message, isOffline, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={isOffline ? WifiSlashIcon : WarningCircleIcon}
      title={isOffline ? "Needs connection" : "Something went wrong"}
      message={message}
    >
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
