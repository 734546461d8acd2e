import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

interface StatTileProps {
  label: string;
  value: string;
  /** Secondary words after `value`. */
  detail?: string;
}

/** Shares the width of a `flex-row` with its siblings. */
export function StatTile({ label, value, detail }: StatTileProps) {
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}${detail ? ` ${detail}` : ""}`}
      className="flex-1 gap-0.5 px-3.5 py-3"
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="subheading" weight="bold" tabular>
        {value}
        {detail ? (
          <Text variant="caption" tone="secondary">
            {" "}
            {detail}
          </Text>
        ) : null}
      </Text>
    </Card>
  );
}
