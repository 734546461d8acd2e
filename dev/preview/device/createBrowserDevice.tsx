import { View } from "react-native";
import type { Device, VideoPlayerProps } from "@/device/types";
import { recordDeviceCall } from "./deviceLog";
import { createBrowserFiles } from "./files";
import { contacts, documents, photos } from "./pickers";
import { secureStorage, storage } from "./storage";

function doNothing(): void {}

function listenTo(eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

function VideoPlayer({ uri, accessibilityLabel, style }: VideoPlayerProps) {
  return (
    <View style={style}>
      <video
        src={uri}
        aria-label={accessibilityLabel}
        autoPlay
        controls
        loop
        muted
        style={{ position: "absolute", width: "100%", height: "100%" }}
      />
    </View>
  );
}

/** Shows a person what a phone would hand to another app. Automated runs read the log instead. */
function openTab(url: string): void {
  if (!navigator.webdriver) {
    window.open(url);
  }
}

async function writeClipboard(text: string): Promise<void> {
  if (!navigator.webdriver) {
    await navigator.clipboard.writeText(text);
  }
}

export async function createBrowserDevice(): Promise<Device> {
  return {
    appearance: { applyTheme: doNothing },
    backButton: { intercept: () => doNothing },
    contacts,
    documents,
    files: await createBrowserFiles(),
    haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
    lifecycle: {
      subscribe: (listener) => listenTo(["visibilitychange"], () => listener(!document.hidden)),
    },
    links: {
      async openUrl(url) {
        recordDeviceCall("openUrl", url);
        openTab(url);
      },
      openAppSettings: async () => doNothing(),
    },
    network: {
      subscribe(listener) {
        listener(navigator.onLine);
        return listenTo(["online", "offline"], () => listener(navigator.onLine));
      },
    },
    photos,
    printer: {
      // A page cannot write a PDF, so the "file" is the HTML, which the browser can print.
      async createPdf(html, name) {
        recordDeviceCall("createPdf", html);
        const uri = URL.createObjectURL(new Blob([html], { type: "text/html" }));
        return { uri, name, mimeType: "application/pdf" };
      },
    },
    secureStorage,
    sharing: {
      async shareText(message) {
        recordDeviceCall("shareText", message);
        await writeClipboard(message);
      },
      async shareFile(file) {
        recordDeviceCall("shareFile", file.name);
        openTab(file.uri);
      },
      async copyText(text) {
        recordDeviceCall("copyText", text);
        await writeClipboard(text);
      },
    },
    storage,
    VideoPlayer,
    createUuid: () => crypto.randomUUID(),
  };
}
