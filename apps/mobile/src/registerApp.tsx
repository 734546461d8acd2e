import "../global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type Services, ServicesContext } from "@/services";

const routes = require.context("./app");

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the fonts and the session have loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
