import { Image, type ImageProps } from "expo-image";
import { LampPendantIcon } from "phosphor-react-native/src/icons/LampPendant";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Icon } from "@/components/Icon";

export interface PhotoProps extends Pick<ViewProps, "className" | "style"> {
  /** Null shows the placeholder, as does an image that cannot load. */
  uri: string | null | undefined;
  /** Shown while `uri` loads, or if it cannot. */
  placeholderUri?: string | null;
  /** Omit it for a decorative image. */
  label?: string;
  contentFit?: ImageProps["contentFit"];
}

/** An image that fills the box given by `className` or `style`. */
export function Photo({
  uri,
  placeholderUri,
  label,
  contentFit = "cover",
  className = "",
  style,
}: PhotoProps) {
  return (
    <View
      role={label ? "img" : undefined}
      aria-label={label}
      accessible={Boolean(label)}
      className={`items-center justify-center overflow-hidden bg-gray-3 ${className}`}
      style={style}
    >
      <View className="opacity-50">
        <Icon source={LampPendantIcon} size={26} tone="secondary" weight="light" />
      </View>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          placeholder={placeholderUri ? { uri: placeholderUri } : undefined}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          // Ceiling fixtures sit high in their renders.
          contentPosition={contentFit === "cover" ? "top" : "center"}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
