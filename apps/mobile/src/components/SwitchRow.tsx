import { Switch } from "react-native";
import { Row } from "@/components/Row";
import { usePalette } from "@/lib/theme";

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Row
      title={title}
      description={description}
      trailing={
        <Switch
          // React Native's Switch ignores aria-label.
          accessibilityLabel={title}
          accessible
          aria-checked={value}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.gray[7], true: palette.accent[9] }}
          thumbColor="#FFFFFF"
        />
      }
    />
  );
}
