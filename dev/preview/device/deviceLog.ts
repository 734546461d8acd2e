export interface DeviceLogEntry {
  kind: "shareText" | "shareFile" | "copyText" | "openUrl" | "createPdf" | "saveVideo";
  value: string;
}

const deviceLog: DeviceLogEntry[] = [];
Object.assign(window, { deviceLog });

/** Records what would have left the app on a phone. End-to-end tests read `window.deviceLog`. */
export function recordDeviceCall(kind: DeviceLogEntry["kind"], value: string): void {
  deviceLog.push({ kind, value });
}

/** To try a denied state, set localStorage's "preview.denied" to a list such as "camera,contacts". */
export function isPermissionDenied(permission: "camera" | "contacts" | "library"): boolean {
  return localStorage.getItem("preview.denied")?.split(",").includes(permission) ?? false;
}
