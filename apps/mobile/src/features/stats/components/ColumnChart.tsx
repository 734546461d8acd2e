import { useContext, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Text } from "@/components/Text";
import { ColorSchemeContext, usePalette } from "@/lib/theme";
import { useDevice } from "@/services";

const CHART_HEIGHT = 104;
const MIN_COLUMN_HEIGHT = 4;
const COLUMN_GAP_PERCENT = 1.8;

export interface Column {
  label: string;
  axisLabel: string;
  value: number;
  valueLabel: string;
}

interface ColumnChartProps {
  /** The chart's accessible name. */
  label: string;
  columns: readonly Column[];
  /** Shown over the chart when every value is zero. */
  emptyMessage: string;
}

/** Shows the value of the touched column, at first the last one. */
export function ColumnChart({ label, columns, emptyMessage }: ColumnChartProps) {
  const palette = usePalette();
  const restingColor = palette.accent[useContext(ColorSchemeContext) === "dark" ? 6 : 4];
  const { haptics } = useDevice();
  const [touchedLabel, setTouchedLabel] = useState<string | null>(null);
  const selected = columns.find((column) => column.label === touchedLabel) ?? columns.at(-1);
  const maxValue = Math.max(...columns.map(({ value }) => value));
  const stepPercent = (100 + COLUMN_GAP_PERCENT) / columns.length;

  function selectColumn(column: Column): void {
    haptics.playSelection();
    setTouchedLabel(column.label);
  }

  function getFill(column: Column): string {
    if (column === selected && maxValue > 0) {
      return palette.accent[9];
    }
    return column.value > 0 ? restingColor : palette.gray[5];
  }

  return (
    <View role="group" aria-label={label} className="gap-2">
      {maxValue > 0 && selected && (
        <Text variant="caption" tone="secondary" className="text-right">
          {selected.label}
          {"  "}
          <Text variant="caption" weight="semibold" tabular>
            {selected.valueLabel}
          </Text>
        </Text>
      )}
      <View>
        <Svg width="100%" height={CHART_HEIGHT} aria-hidden>
          {columns.map((column, index) => {
            const height = Math.max(
              MIN_COLUMN_HEIGHT,
              CHART_HEIGHT * (column.value / maxValue || 0),
            );
            const radius = Math.min(6, height / 2);
            return (
              <Rect
                key={column.label}
                x={`${index * stepPercent}%`}
                y={CHART_HEIGHT - height}
                width={`${stepPercent - COLUMN_GAP_PERCENT}%`}
                height={height}
                rx={radius}
                ry={radius}
                fill={getFill(column)}
              />
            );
          })}
        </Svg>
        <View style={StyleSheet.absoluteFill} className="flex-row">
          {maxValue > 0 ? (
            columns.map((column) => (
              <Pressable
                key={column.label}
                role="button"
                aria-label={`${column.label}: ${column.valueLabel}`}
                onPress={() => selectColumn(column)}
                className="flex-1"
              />
            ))
          ) : (
            <Text variant="caption" tone="secondary" className="flex-1 self-center text-center">
              {emptyMessage}
            </Text>
          )}
        </View>
      </View>
      <AxisLabels columns={columns} />
    </View>
  );
}

/** Labels both ends, and the middle column where there is exactly one. */
function AxisLabels({ columns }: { columns: readonly Column[] }) {
  const middle = columns[(columns.length - 1) / 2];
  const labels = [
    { column: columns[0], className: "text-left" },
    { column: middle, className: "text-center" },
    { column: columns.at(-1), className: "text-right" },
  ];
  return (
    <View aria-hidden className="flex-row">
      {labels.map(({ column, className }) => (
        <Text key={className} variant="footnote" tone="secondary" className={`flex-1 ${className}`}>
          {column?.axisLabel}
        </Text>
      ))}
    </View>
  );
}
