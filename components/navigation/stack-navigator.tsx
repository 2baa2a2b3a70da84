import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SheetHost } from "@/components/ui/sheet-host";
import { VaultBoundary } from "@/contexts/vault-context";
import { SplitLayout } from "./split-layout";

/** Route state outlives a lock, so a route parameter may hold an id but never the user's text. */
export function StackNavigator(): ReactNode {
	return (
		<SheetHost>
			<Stack
				screenOptions={{ headerShown: false }}
				layout={(stack) => <SplitLayout stack={stack} />}
				// The tab navigator has the boundary inside it, so that it keeps the selected tab.
				screenLayout={({ route, children }) =>
					route.name === "(tabs)" ? children : <VaultBoundary>{children}</VaultBoundary>
				}
			/>
		</SheetHost>
	);
}
