import type { ComponentProps } from "react";
import { CardSegment } from "@/components/Card";
import { Text } from "@/components/Text";
import { ProductRow } from "@/features/catalog/components/ProductRow";
import { usePalette } from "@/lib/theme";
import type { ModelMatch } from "../../lib/modelSearch";

interface ModelMatchRowProps extends Omit<ComponentProps<typeof ProductRow>, "product" | "detail"> {
  match: ModelMatch;
  isFirst: boolean;
  isLast: boolean;
}

/** A row of a virtualized list, with the matched part of the model number highlighted. */
export function ModelMatchRow({ match, isFirst, isLast, ...rowProps }: ModelMatchRowProps) {
  const { accent } = usePalette();
  const { product, modelRange } = match;
  const highlightedModelNo = modelRange && (
    <>
      {product.modelNo.slice(0, modelRange.start)}
      <Text variant="caption" weight="bold" style={{ backgroundColor: accent[4] }}>
        {product.modelNo.slice(modelRange.start, modelRange.end)}
      </Text>
      {product.modelNo.slice(modelRange.end)}
    </>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ProductRow product={product} detail={highlightedModelNo} {...rowProps} />
    </CardSegment>
  );
}
