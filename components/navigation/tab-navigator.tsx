import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Glow } from "@/components/ui/glow";
import { VaultBoundary } from "@/contexts/vault-context";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { TabBar } from "./tab-bar";

export function TabNavigator(): ReactNode {
	const isWide = useIsWideLayout();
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
					<Glow opacity={0.18} height="38%" />
					{children}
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
