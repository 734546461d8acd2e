import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/Text";
import { ThemeScope } from "@/components/ThemeScope";
import { SignInForm } from "@/features/auth/components/SignInForm";
import { applyOpacity, PALETTES } from "@/lib/theme";
import pendantPhoto from "../../../../assets/sign-in.jpg";

const { background } = PALETTES.dark;
const PHOTO_HEIGHT_FRACTION = 0.58;
/** Keeps the Sign in button above the keyboard while either field has focus. */
const KEYBOARD_BOTTOM_OFFSET = 170;

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={{ backgroundColor: background }}
        contentContainerStyle={{ flexGrow: 1, justifyContent: "flex-end" }}
      >
        <View
          className="absolute inset-x-0 top-0"
          style={{ height: height * PHOTO_HEIGHT_FRACTION }}
        >
          <Image source={pendantPhoto} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[applyOpacity(background, 0.2), applyOpacity(background, 0), background]}
            locations={[0, 0.5, 1]}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View
          className="gap-6 px-6"
          style={{ paddingTop: height * 0.3, paddingBottom: insets.bottom + 24 }}
        >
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
