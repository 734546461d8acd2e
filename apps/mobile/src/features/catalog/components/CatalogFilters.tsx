import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useMemo, useState } from "react";
import type { Product } from "@/api/types";
import { RowGroup } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { RadioRow } from "@/components/RadioRow";
import { ModalSheet } from "@/components/sheet/ModalSheet";
import { type CatalogFilter, countFacets, filterProducts } from "@/features/catalog/lib/filters";
import { formatQuantity } from "@/lib/text";

interface CatalogFiltersProps {
  products: readonly Product[];
  filter: CatalogFilter;
  onChange: (filter: CatalogFilter) => void;
}

export function CatalogFilters({ products, filter, onChange }: CatalogFiltersProps) {
  const [isChoosingBrand, setIsChoosingBrand] = useState(false);
  const brands = useMemo(() => countFacets(products, "brand"), [products]);
  const types = useMemo(
    () => countFacets(filterProducts(products, { brand: filter.brand, type: null }), "type"),
    [products, filter.brand],
  );

  function selectBrand(brand: string | null): void {
    const hasType = filterProducts(products, { brand, type: filter.type }).length > 0;
    onChange({ brand, type: hasType ? filter.type : null });
    setIsChoosingBrand(false);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={filter.brand ?? "All brands"}
          trailingIcon={CaretDownIcon}
          isSelected={filter.brand !== null}
          onPress={() => setIsChoosingBrand(true)}
        />
        <Chip
          label="All"
          isSelected={filter.type === null}
          onPress={() => onChange({ ...filter, type: null })}
        />
        {types.map(({ value }) => (
          <Chip
            key={value}
            label={value}
            isSelected={filter.type === value}
            onPress={() => onChange({ ...filter, type: filter.type === value ? null : value })}
          />
        ))}
      </ChipRow>
      {isChoosingBrand && (
        <ModalSheet title="Brand" onClose={() => setIsChoosingBrand(false)}>
          <RowGroup>
            <RadioRow
              title="All brands"
              description={formatQuantity(products.length, "light")}
              isSelected={filter.brand === null}
              onSelect={() => selectBrand(null)}
            />
            {brands.map(({ value, productCount }) => (
              <RadioRow
                key={value}
                title={value}
                description={formatQuantity(productCount, "light")}
                isSelected={filter.brand === value}
                onSelect={() => selectBrand(value)}
              />
            ))}
          </RowGroup>
        </ModalSheet>
      )}
    </>
  );
}
