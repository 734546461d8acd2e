import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { Pressable, View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Photo } from "@/components/Photo";
import { Text } from "@/components/Text";
import { useDevice } from "@/services";

interface PageCardProps {
  path: string;
  index: number;
  pageCount: number;
  onView: () => void;
  onMove: (offset: number) => Promise<void>;
  onOpenMenu: () => void;
}

export function PageCard({ path, index, pageCount, onView, onMove, onOpenMenu }: PageCardProps) {
  const { files } = useDevice();
  const name = `page ${index + 1}`;
  return (
    <Card className="w-[48.3%]">
      <Pressable
        role="button"
        aria-label={`View ${name}`}
        onPress={onView}
        className="active:opacity-80"
      >
        <Photo uri={files.getUri("documents", path)} className="aspect-[3/4]" />
        <View className="absolute top-2 left-2 min-w-7 items-center rounded-full bg-black/70 px-2 py-1">
          <Text variant="caption" weight="semibold" tone="onPhoto" tabular>
            {index + 1}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row justify-between">
        <IconButton
          icon={ArrowLeftIcon}
          label={`Move ${name} earlier`}
          variant="plain"
          disabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowRightIcon}
          label={`Move ${name} later`}
          variant="plain"
          disabled={index === pageCount - 1}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon={DotsThreeIcon}
          label={`Retake or remove ${name}`}
          variant="plain"
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}
