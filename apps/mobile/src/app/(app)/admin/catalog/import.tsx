import { PriceListImportScreen } from "@/features/catalog-admin/components/PriceListImportScreen";

export default function PriceListImportRoute() {
  return <PriceListImportScreen />;
}
