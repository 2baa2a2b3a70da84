import { createContext } from "react";

interface Layout {
	/** The number of routes in the stack, including those in the side panel. */
	readonly routeCount: number;
	/** The key of the side panel's first route, while the panel is beside the editor. */
	readonly panelRootKey: string | undefined;
	toggleSidebar(): void;
}

/** Undefined on the setup and lock screens, which are outside the navigator. */
export const LayoutContext = createContext<Layout | undefined>(undefined);
