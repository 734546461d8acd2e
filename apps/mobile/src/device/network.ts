import NetInfo from "@react-native-community/netinfo";
import type { Network } from "@/device/types";

export function createNetwork(): Network {
  // By default iOS probes a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown; a request then finds out.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
