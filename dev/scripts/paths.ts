import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
/** Ignored by git: media, the Scan model, exports and screenshots. */
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, ".local");
