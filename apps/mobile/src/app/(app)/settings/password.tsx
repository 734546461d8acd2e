import { ChangePasswordScreen } from "@/features/settings/components/ChangePasswordScreen";

export default ChangePasswordScreen;
