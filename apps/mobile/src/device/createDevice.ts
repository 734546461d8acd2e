import { randomUUID } from "expo-crypto";
import { contacts } from "@/device/contacts";
import { documents } from "@/device/documents";
import { files } from "@/device/files";
import { haptics } from "@/device/haptics";
import { createNetwork } from "@/device/network";
import { photos } from "@/device/photos";
import { printer } from "@/device/printer";
import { sharing } from "@/device/sharing";
import { secureStorage, storage } from "@/device/storage";
import { appearance, backButton, lifecycle, links } from "@/device/system";
import type { Device } from "@/device/types";
import { VideoPlayer } from "@/device/VideoPlayer";

export function createDevice(): Device {
  return {
    appearance,
    backButton,
    contacts,
    documents,
    files,
    haptics,
    lifecycle,
    links,
    network: createNetwork(),
    photos,
    printer,
    secureStorage,
    sharing,
    storage,
    VideoPlayer,
    createUuid: randomUUID,
  };
}
