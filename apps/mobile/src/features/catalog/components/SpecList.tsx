import { DropIcon } from "phosphor-react-native/src/icons/Drop";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { ThermometerIcon } from "phosphor-react-native/src/icons/Thermometer";
import { View } from "react-native";
import type { Product } from "@/api/types";
import { Card, RowGroup } from "@/components/Card";
import { Icon, type IconSource } from "@/components/Icon";
import { Text } from "@/components/Text";
import { getCctColor, getProductSpecs, type Spec } from "@/features/catalog/lib/specs";

const TILE_ICONS = new Map<string, IconSource>([
  ["Wattage", LightningIcon],
  ["CCT", ThermometerIcon],
  ["IP rating", DropIcon],
]);

function SpecTile({ spec, icon }: { spec: Spec; icon: IconSource }) {
  const swatchColor = spec.label === "CCT" ? getCctColor(spec.value) : null;
  return (
    <Card accessible className="flex-1 gap-0.5 py-2.5 pr-1 pl-3">
      <View className="flex-row items-center gap-1">
        <Icon source={icon} size={14} tone="secondary" />
        <Text variant="footnote" tone="secondary" className="shrink">
          {spec.label}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        {swatchColor && (
          <View className="h-3 w-3 rounded-full" style={{ backgroundColor: swatchColor }} />
        )}
        <Text weight="bold" className="shrink">
          {spec.value}
        </Text>
      </View>
    </Card>
  );
}

export function SpecList({ product }: { product: Product }) {
  const specs = getProductSpecs(product);
  const rowSpecs = [
    ...specs.filter(({ label }) => !TILE_ICONS.has(label)),
    ...(product.hsnCode ? [{ label: "HSN code", value: product.hsnCode }] : []),
  ];
  const tiles = specs.flatMap((spec) => {
    const icon = TILE_ICONS.get(spec.label);
    return icon ? [<SpecTile key={`${spec.label} ${spec.value}`} spec={spec} icon={icon} />] : [];
  });
  return (
    <View className="gap-2">
      {tiles.length > 0 && <View className="flex-row gap-2">{tiles}</View>}
      {rowSpecs.length > 0 && (
        <RowGroup>
          {rowSpecs.map(({ label, value }) => (
            <View key={`${label} ${value}`} accessible className="flex-row gap-4 px-3.5 py-2.5">
              <Text tone="secondary" className="max-w-[45%]" style={{ fontSize: 14 }}>
                {label}
              </Text>
              <Text weight="medium" className="flex-1 text-right" style={{ fontSize: 14 }}>
                {value}
              </Text>
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}
