import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Glow } from "@/components/ui/glow";
import { IsStorePausedContext } from "@/contexts/store-pause-context";
import { VaultBoundary } from "@/contexts/vault-context";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { DelayedMount } from "./delayed-mount";
import { TabBar } from "./tab-bar";

export function TabNavigator(): ReactNode {
	const isWide = useIsWideLayout();
	// The tabs stay mounted below the editor, where each autosave would render them.
	const isCovered = !useIsFocused();
	return (
		<Tabs
			screenOptions={({ navigation, route }) => {
				const { routes, index } = navigation.getState();
				const isSelected = routes[index]?.key === route.key;
				return { headerShown: false, sceneStyle: isSelected ? styles.scene : styles.hiddenScene };
			}}
			tabBar={(props) => !isWide && <TabBar {...props} />}
			layout={({ children }) => (
				<VaultBoundary>
					<DelayedMount isCovered={isCovered}>
						<Glow opacity={0.18} height="38%" />
						<IsStorePausedContext value={isCovered}>{children}</IsStorePausedContext>
					</DelayedMount>
				</VaultBoundary>
			)}
		/>
	);
}

// Scenes are transparent to show the glow, so an unselected one must not be drawn.
const styles = StyleSheet.create({
	scene: { backgroundColor: "transparent" },
	hiddenScene: { display: "none" },
});
