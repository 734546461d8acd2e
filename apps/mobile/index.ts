import { createHttpApi } from "@/api/createHttpApi";
import { createDevice } from "@/device/createDevice";
import { registerApp } from "@/registerApp";

const baseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built");
}

const device = createDevice();
registerApp({ api: createHttpApi({ baseUrl, files: device.files }), device });
