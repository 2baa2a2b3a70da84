import { createContext } from "react";
import type { Services } from "@/src/services/services";
import { useRequiredContext } from "./required-context";

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
	return useRequiredContext(ServicesContext, "ServicesContext");
}
