import { CatalogScreen } from "@/features/catalog/components/CatalogScreen";

export default CatalogScreen;
