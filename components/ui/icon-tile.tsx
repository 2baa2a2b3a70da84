import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/theme/colors";
import { RADII } from "@/theme/metrics";
import { Icon } from "./icon";
import { useSurfaceColor } from "./surface";

const ICON_SIZES = { small: 16, medium: 20, large: 34 };

interface IconTileProps {
	icon: LucideIcon;
	tone?: Tone;
	/** Small marks a timeline step, medium leads a row, and large heads an empty state. */
	size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone, size = "medium" }: IconTileProps): ReactNode {
	return (
		<View style={[styles.tile, styles[size], { backgroundColor: useSurfaceColor(tone) }]}>
			<Icon icon={icon} size={ICON_SIZES[size]} color={tone} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
	small: { width: 32, height: 32, borderRadius: RADII.pill },
	medium: { width: 40, height: 40, borderRadius: RADII.tile },
	large: { width: 84, height: 84, borderRadius: RADII.pill },
});
