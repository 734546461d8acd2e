import { View } from "react-native";
import type { Product } from "@/api/types";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { GST_RATES } from "@/features/quotations/lib/limits";

const OPTIONS = GST_RATES.map((rate) => ({ value: rate, label: `${rate}%` }));

interface GstRateFieldProps {
  value: Product["gstRate"];
  onChange: (rate: Product["gstRate"]) => void;
}

export function GstRateField(props: GstRateFieldProps) {
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="medium" tone="secondary">
        GST rate
      </Text>
      <SegmentedControl label="GST rate" options={OPTIONS} {...props} />
    </View>
  );
}
