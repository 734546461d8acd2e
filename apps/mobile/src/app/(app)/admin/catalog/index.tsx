import { CatalogAdminScreen } from "@/features/catalog-admin/components/CatalogAdminScreen";

export default function CatalogAdminRoute() {
  return <CatalogAdminScreen />;
}
