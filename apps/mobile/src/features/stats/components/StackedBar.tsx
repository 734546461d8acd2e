import Svg, { Rect } from "react-native-svg";

const HEIGHT = 12;
const RADIUS = 4;
const GAP_PERCENT = 0.6;
const MIN_WIDTH_PERCENT = 1;

interface StackedBarProps {
  segments: readonly { value: number; color: string }[];
  /** The sum of values that fills the width. */
  maxValue: number;
}

/** Decorative: the text beside it must state the values. */
export function StackedBar({ segments, maxValue }: StackedBarProps) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const scalePercent =
    100 - segments.length * MIN_WIDTH_PERCENT - (segments.length - 1) * GAP_PERCENT;
  const widths = visibleSegments.map(
    ({ value }) => MIN_WIDTH_PERCENT + (scalePercent * value) / maxValue,
  );
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      {visibleSegments.map(({ color }, index) => (
        <Rect
          key={color}
          x={`${widths.slice(0, index).reduce((x, width) => x + width + GAP_PERCENT, 0)}%`}
          width={`${widths[index]}%`}
          height={HEIGHT}
          rx={RADIUS}
          ry={RADIUS}
          fill={color}
        />
      ))}
    </Svg>
  );
}
