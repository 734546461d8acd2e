import "@expo/metro-runtime";
import "./preview.css";
import { createHttpApi } from "@/api/createHttpApi";
import { registerApp } from "@/registerApp";
import { createBrowserDevice } from "./device/createBrowserDevice";

async function startPreview(): Promise<void> {
  // End-to-end tests point one exported preview at the server that they started.
  const baseUrl = localStorage.getItem("preview.apiUrl") ?? process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) {
    throw new Error("EXPO_PUBLIC_API_URL is not set; start the preview with `npm run dev`");
  }
  const device = await createBrowserDevice();
  registerApp({ api: createHttpApi({ baseUrl, files: device.files }), device });
}

void startPreview();
