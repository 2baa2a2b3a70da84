import { useState } from "react";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { EDITOR_ROUTE_NAME, type StackRoute } from "./stack-routes";

/**
 * Assigns the routes above the editor to the side panel if the window was wide when the first of
 * them opened. A later resize keeps the assignment, because moving a route would remount it.
 */
export function useSplitRoutes(routes: StackRoute[]): {
	mainRoutes: StackRoute[];
	panelRoutes: StackRoute[];
} {
	const isWide = useIsWideLayout();
	const [isPanelEnabled, setIsPanelEnabled] = useState(isWide);
	const editorIndex = routes.findIndex(({ name }) => name === EDITOR_ROUTE_NAME);
	const hasRoutesAboveEditor = editorIndex >= 0 && editorIndex < routes.length - 1;
	if (!hasRoutesAboveEditor && isPanelEnabled !== isWide) setIsPanelEnabled(isWide);

	const splitIndex = hasRoutesAboveEditor && isPanelEnabled ? editorIndex + 1 : routes.length;
	return { mainRoutes: routes.slice(0, splitIndex), panelRoutes: routes.slice(splitIndex) };
}
