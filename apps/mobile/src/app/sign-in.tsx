import { SignInScreen } from "@/features/auth/components/SignInScreen";

export default SignInScreen;
