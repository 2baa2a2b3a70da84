import { useContext, useState } from "react";
import { LayoutContext } from "@/contexts/layout-context";

/**
 * Returns whether the stack has a route that was pushed after `isOpen` became true. Unlike route
 * focus, this also works in an editor that is beside the side panel.
 */
export function useIsCovered(isOpen: boolean): boolean {
	const routeCount = useContext(LayoutContext)?.routeCount ?? 0;
	const [initialRouteCount, setInitialRouteCount] = useState(routeCount);
	const isCovered = isOpen && routeCount > initialRouteCount;
	if (!isCovered && routeCount !== initialRouteCount) setInitialRouteCount(routeCount);
	return isCovered;
}
