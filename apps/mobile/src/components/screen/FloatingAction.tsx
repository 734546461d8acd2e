import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useToastStore } from "@/components/overlay/toasts";

/** A regular Button and its margin. */
export const FLOATING_ACTION_HEIGHT = 64;

interface FloatingActionProps {
  bottomInset: number;
  children: ReactNode;
}

export function FloatingAction({ bottomInset, children }: FloatingActionProps) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    useToastStore.setState({ extraOffset: FLOATING_ACTION_HEIGHT });
    return () => useToastStore.setState({ extraOffset: 0 });
  }, [isFocused]);

  return (
    <View className="absolute right-4" style={{ bottom: bottomInset + 12 }}>
      {children}
    </View>
  );
}
