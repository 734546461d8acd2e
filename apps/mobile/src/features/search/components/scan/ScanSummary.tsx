import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CropIcon } from "phosphor-react-native/src/icons/Crop";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Photo } from "@/components/Photo";
import { Text } from "@/components/Text";

const MIN_WIDTH_FOR_LABEL = 360;

interface ScanSummaryProps {
  photoUri: string;
  title: string;
  hint: string;
  onCrop: () => void;
  onRetake: () => Promise<void>;
}

export function ScanSummary({ photoUri, title, hint, onCrop, onRetake }: ScanSummaryProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Pressable
        role="button"
        aria-label="Crop photo"
        onPress={onCrop}
        className="active:opacity-70"
      >
        <Photo uri={photoUri} className="h-14 w-14 rounded-xl" />
        <View className="absolute -right-1.5 -bottom-1.5 h-7 w-7 items-center justify-center rounded-full border-2 border-card bg-gray-12">
          <Icon source={CropIcon} size={14} tone="inverse" weight="bold" />
        </View>
      </Pressable>
      <View role="status" className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
        <Button
          label="Retake"
          icon={CameraIcon}
          variant="secondary"
          size="small"
          onPress={onRetake}
        />
      ) : (
        <IconButton label="Retake" icon={CameraIcon} onPress={onRetake} />
      )}
    </Card>
  );
}
