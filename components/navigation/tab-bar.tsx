import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useActiveRecording } from "@/components/recording/use-active-recording";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { TABS } from "./tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();
	const recording = useActiveRecording();
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
			{TABS.map(({ routeName, label, icon }) => {
				const isSelected = state.routes[state.index]?.name === routeName;
				const isRecording = routeName === "research" && recording !== undefined;
				const color = isSelected ? "text" : "textSecondary";
				return (
					<Touchable
						key={routeName}
						role="tab"
						aria-label={isRecording ? `${label}, recording` : undefined}
						aria-selected={isSelected}
						onPress={() => navigation.navigate(routeName)}
						style={styles.tab}
					>
						<View>
							<Icon icon={icon} size={23} color={color} />
							{isRecording && <View style={styles.recordingDot} />}
						</View>
						<Text
							variant="label"
							color={color}
							maxFontSizeMultiplier={1.3}
							numberOfLines={1}
							style={styles.label}
						>
							{label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bar: {
		flexDirection: "row",
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: colors.outline,
	},
	tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 9, paddingBottom: 6 },
	label: { fontSize: 11 },
	recordingDot: {
		position: "absolute",
		top: -2,
		end: -8,
		width: 9,
		height: 9,
		borderRadius: RADII.pill,
		backgroundColor: colors.error,
	},
}));
