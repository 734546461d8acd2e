import { CompanyScreen } from "@/features/company/components/CompanyScreen";

export default CompanyScreen;
