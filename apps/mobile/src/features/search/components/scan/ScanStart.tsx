import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useRecentProducts } from "@/features/catalog/hooks/useRecentProducts";
import { useDevice } from "@/services";
import type { ScanSearch } from "../../hooks/useScanSearch";
import { RecentProducts } from "../RecentProducts";
import { Viewfinder } from "./Viewfinder";

export function ScanStart({ scan }: { scan: ScanSearch }) {
  const { links } = useDevice();
  const recentProducts = useRecentProducts();
  const { isCameraDenied } = scan;
  return (
    <>
      {isCameraDenied && (
        <Banner
          icon={CameraSlashIcon}
          title="Camera access is off."
          message="A photo from the gallery works too."
          action={{ label: "Settings", onPress: () => links.openAppSettings() }}
        />
      )}
      <Card className={recentProducts.length === 0 ? "grow" : ""}>
        <Viewfinder />
        <View className="gap-4 p-4">
          <View className="gap-1">
            <Text role="heading" variant="heading">
              Find a light from a photo
            </Text>
            <Text tone="secondary">Fill the frame with the whole light, lit or not.</Text>
          </View>
          <View className={`gap-2 ${isCameraDenied ? "flex-col-reverse" : ""}`}>
            <Button
              label="Take a photo"
              icon={CameraIcon}
              variant={isCameraDenied ? "secondary" : "primary"}
              onPress={scan.takePhoto}
            />
            <Button
              label="Choose from gallery"
              icon={ImagesIcon}
              variant={isCameraDenied ? "primary" : "secondary"}
              onPress={scan.pickPhoto}
            />
          </View>
        </View>
      </Card>
      <RecentProducts products={recentProducts} />
    </>
  );
}
