import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { VaultBoundary } from "@/contexts/vault-context";

/** Route state outlives a lock, so a route parameter may hold an id but never the user's text. */
export function StackNavigator(): ReactNode {
	return (
		<Stack
			screenOptions={{ headerShown: false }}
			// The tab navigator has the boundary inside it, so that it keeps the selected tab.
			screenLayout={({ route, children }) =>
				route.name === "(tabs)" ? children : <VaultBoundary>{children}</VaultBoundary>
			}
		/>
	);
}
