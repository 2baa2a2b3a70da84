import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SheetHost } from "@/components/ui/sheet-host";
import { UnlockBoundary, VaultBoundary } from "@/contexts/vault-context";
import { SplitLayout } from "./split-layout";
import { EDITOR_ROUTE_NAME } from "./stack-routes";

/** Route state outlives a lock, so a route parameter may hold an id but never the user's text. */
export function StackNavigator(): ReactNode {
	return (
		<SheetHost>
			<Stack
				screenOptions={{ headerShown: false }}
				layout={(stack) => <SplitLayout stack={stack} />}
				screenLayout={({ route, children }) => {
					// The tab navigator has the boundary inside it, so that it keeps the selected tab.
					if (route.name === "(tabs)") return children;
					if (route.name === EDITOR_ROUTE_NAME) return <UnlockBoundary>{children}</UnlockBoundary>;
					return <VaultBoundary>{children}</VaultBoundary>;
				}}
			/>
		</SheetHost>
	);
}
