import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { useApi, useDevice } from "@/services";

const MAX_LOGO_SIDE = 800;

interface LogoButtonsProps {
  logoUrl: string | null;
  onChange: (logoUrl: string | null) => void;
}

export function LogoButtons({ logoUrl, onChange }: LogoButtonsProps) {
  const api = useApi();
  const { photos } = useDevice();

  async function chooseLogo(): Promise<void> {
    const result = await photos.pickPhotos({
      maxSide: MAX_LOGO_SIDE,
      maxCount: 1,
      keepsTransparency: true,
    });
    const photo = result.status === "picked" ? result.value[0] : undefined;
    if (photo) {
      onChange((await api.media.uploadImage(photo)).url);
    }
  }

  return (
    <View className="mt-2 flex-row gap-2">
      <Button
        label={logoUrl ? "Change logo" : "Add logo"}
        icon={ImageIcon}
        variant="secondary"
        size="small"
        onPress={chooseLogo}
        className="grow"
      />
      {logoUrl ? (
        <Button
          label="Remove logo"
          variant="secondary"
          size="small"
          onPress={() => onChange(null)}
          className="grow"
        />
      ) : null}
    </View>
  );
}
