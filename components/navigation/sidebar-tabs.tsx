import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useActiveRecording } from "@/components/recording/use-active-recording";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { SidebarItem } from "./sidebar-item";
import { openTab, TABS } from "./tabs";

/** The app's name and the items that replace the tab bar. */
export function SidebarTabs(): ReactNode {
	const [, firstSegment] = usePathname().split("/");
	const recording = useActiveRecording();
	return (
		<>
			<View style={styles.brand}>
				<Logo size={28} />
				<Text variant="headline" maxFontSizeMultiplier={1.3} style={styles.name}>
					Carrel
				</Text>
			</View>
			<View role="tablist">
				{TABS.map(({ routeName, href, label, icon }) => (
					<SidebarItem
						key={routeName}
						role="tab"
						label={label}
						icon={icon}
						isSelected={href === `/${firstSegment}`}
						isRecording={routeName === "research" && recording !== undefined}
						onPress={() => openTab(href)}
					/>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	brand: { minHeight: 60, flexDirection: "row", alignItems: "center", gap: 5, paddingStart: 9 },
	name: { fontSize: 19 },
});
