import type { Product } from "@/api/types";
import { RowGroup } from "@/components/Card";
import { Section } from "@/components/Section";
import { ProductRow } from "@/features/catalog/components/ProductRow";

export function RecentProducts({ products }: { products: readonly Product[] }) {
  if (products.length === 0) return null;
  return (
    <Section title="Recently viewed">
      <RowGroup>
        {products.map((product) => (
          <ProductRow key={product.id} product={product} />
        ))}
      </RowGroup>
    </Section>
  );
}
