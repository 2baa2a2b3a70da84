import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LayoutContext } from "@/contexts/layout-context";
import { useShortcuts } from "@/contexts/shortcut-context";
import { VaultBoundary } from "@/contexts/vault-context";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { MIN_EDITOR_WIDTH, PANEL_WIDTH, SIDEBAR_WIDTH } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { Sidebar } from "./sidebar";
import { StackPane } from "./stack-pane";
import { getEditedDocumentId, resetToEditor, type StackLayoutProps } from "./stack-routes";
import { useSplitRoutes } from "./use-split-routes";

const MIN_THREE_PANE_WIDTH = SIDEBAR_WIDTH + MIN_EDITOR_WIDTH + PANEL_WIDTH;

/** Arranges the sidebar, the main pane and the side panel. A resize remounts no screen. */
export function SplitLayout({ stack }: { stack: StackLayoutProps }): ReactNode {
	const styles = useStyles();
	const isWide = useIsWideLayout();
	const { width } = useWindowDimensions();
	const [isSidebarCollapsed, setIsSidebarCollapsed] = useState(false);
	const { mainRoutes, panelRoutes } = useSplitRoutes(stack.state.routes);
	const documentId = getEditedDocumentId(mainRoutes.at(-1));
	const hasPanel = panelRoutes.length > 0;
	const isSidebarDisplaced = hasPanel && width < MIN_THREE_PANE_WIDTH;
	// Only the editor's header has the button that restores the sidebar.
	const isSidebarCollapsible = isWide && documentId !== undefined;
	const isSidebarVisible =
		isWide && !isSidebarDisplaced && !(isSidebarCollapsible && isSidebarCollapsed);
	const panelRootKey = isWide ? panelRoutes[0]?.key : undefined;

	function toggleSidebar(): void {
		if (isSidebarDisplaced) router.dismiss(panelRoutes.length);
		setIsSidebarCollapsed(isSidebarVisible);
	}

	useShortcuts({
		toggleSidebar: isSidebarCollapsible ? toggleSidebar : undefined,
		closeOverlay: hasPanel ? router.back : undefined,
	});

	return (
		<LayoutContext value={{ routeCount: stack.state.routes.length, panelRootKey, toggleSidebar }}>
			<View style={styles.row}>
				<VaultBoundary>
					<Sidebar
						isVisible={isSidebarVisible}
						documentId={documentId}
						onOpenDocument={(id) => resetToEditor(stack, id)}
					/>
				</VaultBoundary>
				<View role="main" style={styles.row}>
					{/* If the view were collapsable, hiding it would move its native children. */}
					<View aria-hidden={hasPanel && !isWide} collapsable={false} style={styles.main}>
						<StackPane
							stack={stack}
							routes={mainRoutes}
							insets={{ ...(isSidebarVisible && { left: 0 }), ...(hasPanel && { right: 0 }) }}
						/>
					</View>
					{hasPanel && (
						<View
							role="complementary"
							aria-label="Side panel"
							style={isWide ? styles.panel : StyleSheet.absoluteFill}
						>
							<StackPane stack={stack} routes={panelRoutes} insets={isWide ? { left: 0 } : {}} />
						</View>
					)}
				</View>
			</View>
		</LayoutContext>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flex: 1, flexDirection: "row" },
	main: { flex: 1 },
	panel: {
		width: PANEL_WIDTH,
		borderStartWidth: StyleSheet.hairlineWidth,
		borderStartColor: colors.outline,
	},
}));
