import { AdminNavigator } from "@/features/shell/components/AdminNavigator";

export default AdminNavigator;
