import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Photo } from "@/components/Photo";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { Text } from "@/components/Text";
import type { LocalFile } from "@/device/types";
import { FRAME_LABELS, type FrameName, MAX_FRAME_SIDE } from "../lib/draft";

const PLACEHOLDERS = {
  off: { icon: MoonIcon, tone: "secondary", className: "border-gray-7 bg-gray-3" },
  on: { icon: LightbulbIcon, tone: "accent", className: "border-accent-7 bg-accent-2" },
} as const;

interface FramePickerProps {
  name: FrameName;
  frame: LocalFile | null;
  disabled: boolean;
  onPick: (photo: LocalFile) => Promise<void>;
}

export function FramePicker({ name, frame, disabled, onPick }: FramePickerProps) {
  const [isPicking, setIsPicking] = useState(false);
  const label = FRAME_LABELS[name];
  const action = frame ? "Change" : "Add";
  const placeholder = PLACEHOLDERS[name];
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${action} ${label.toLowerCase()} photo`}
        disabled={disabled}
        onPress={() => setIsPicking(true)}
        className="flex-1 gap-2 active:opacity-70"
      >
        {frame ? (
          <Photo uri={frame.uri} className="aspect-[4/3] rounded-2xl" />
        ) : (
          <View
            className={`aspect-[4/3] items-center justify-center rounded-2xl border border-dashed ${placeholder.className}`}
          >
            <Icon source={placeholder.icon} size={34} tone={placeholder.tone} weight="light" />
          </View>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="medium">{label}</Text>
          <Text variant="caption" weight="medium" tone={disabled ? "secondary" : "accent"}>
            {action}
          </Text>
        </View>
      </Pressable>
      {isPicking && (
        <PhotoSourceSheet
          title={label}
          subtitle="Take both photos from the same spot."
          maxSide={MAX_FRAME_SIDE}
          maxCount={1}
          onPick={([photo]) => onPick(photo)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
