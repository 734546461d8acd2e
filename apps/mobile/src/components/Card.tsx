import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps) {
  return (
    <View
      {...props}
      className={`overflow-hidden rounded-2xl border border-gray-5 bg-card ${className}`}
    />
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-gray-5" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={`overflow-hidden border-gray-5 border-x border-t bg-card ${isFirst ? "rounded-t-2xl" : ""} ${isLast ? "rounded-b-2xl border-b" : ""}`}
    >
      {children}
    </View>
  );
}
