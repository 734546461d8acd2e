import { createContext, useContext } from "react";
import type { Api } from "@/api/api";
import type { Device } from "@/device/types";

export interface Services {
  api: Api;
  device: Device;
}

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}

export function useApi(): Api {
  return useServices().api;
}

export function useDevice(): Device {
  return useServices().device;
}
