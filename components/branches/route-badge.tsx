import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import Laptop from "lucide-react-native/icons/laptop";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import type { RouteKind } from "@/src/services/model-route";
import type { Branch } from "@/src/stores/schemas/branch";
import type { Tone } from "@/theme/colors";

export const ROUTE_BADGES: Record<RouteKind, { label: string; tone: Tone; icon: LucideIcon }> = {
	local: { label: "On this device", tone: "success", icon: Smartphone },
	nearby: { label: "Nearby", tone: "info", icon: Laptop },
	cloud: { label: "Cloud", tone: "warning", icon: Cloud },
};

type RouteDescription = Pick<Branch, "modelRoute" | "provider">;

/** For example "On this device · Sample model". */
export function formatRoute({ modelRoute, provider }: RouteDescription): string {
	return [modelRoute && ROUTE_BADGES[modelRoute].label, provider].filter(Boolean).join(" · ");
}

/** It renders nothing without a route. */
export function RouteBadge(route: RouteDescription): ReactNode {
	if (!route.modelRoute) return null;
	return <Badge {...ROUTE_BADGES[route.modelRoute]} label={formatRoute(route)} />;
}
