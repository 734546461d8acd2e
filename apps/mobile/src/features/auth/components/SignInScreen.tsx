import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/Text";
import { ThemeScope } from "@/components/ThemeScope";
import { SignInForm } from "@/features/auth/components/SignInForm";
import { applyOpacity, PALETTES } from "@/lib/theme";
import pendantPhoto from "../../../../assets/sign-in.jpg";

const { background } = PALETTES.dark;
/** Keeps the Sign in button above the keyboard while either field has focus. */
const KEYBOARD_BOTTOM_OFFSET = 170;

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={{ backgroundColor: background }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="min-h-48 grow">
          <Image
            source={pendantPhoto}
            contentPosition="top"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[applyOpacity(background, 0.2), applyOpacity(background, 0), background]}
            locations={[0, 0.55, 1]}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="-mt-10 gap-5 px-6" style={{ paddingBottom: insets.bottom + 20 }}>
          <View>
            <Text role="heading" variant="wordmark">
              Candela
            </Text>
            <Text className="opacity-80">Find the light. Send the quote.</Text>
          </View>
          <SignInForm />
          <Text variant="caption" tone="secondary" className="text-center">
            Forgot your password? Ask your admin to reset it.
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </ThemeScope>
  );
}
