import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { useSession } from "@/features/auth/hooks/useSession";

const signInSchema = z.object({
  email: z.string().trim().includes("@", "Enter your work email"),
  password: z.string().min(1, "Enter your password"),
});

const SIGN_OUT_MESSAGES = {
  disabled: "Access removed, contact your admin",
  expired: "You were signed out. Sign in again to continue.",
};

export function SignInForm() {
  const { signIn, signOutReason } = useSession();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });

  const submit = handleSubmit(async ({ email, password }) => {
    try {
      await signIn(email, password);
    } catch (error) {
      setError("root", { message: getErrorMessage(error) });
    }
  });

  const signOutMessage = signOutReason && SIGN_OUT_MESSAGES[signOutReason];
  const errorMessage = formState.errors.root?.message ?? signOutMessage;
  return (
    <View className="gap-4">
      {errorMessage ? <Banner variant="error" message={errorMessage} /> : null}
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@company.in"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button label="Sign in" isBusy={formState.isSubmitting} onPress={submit} className="mt-1" />
    </View>
  );
}
