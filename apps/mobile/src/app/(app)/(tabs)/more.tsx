import { MoreScreen } from "@/features/shell/components/MoreScreen";

export default MoreScreen;
