import { router } from "expo-router";
import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/metrics";
import { useIsPurchased } from "./use-is-purchased";

/** Renders nothing once the app is purchased. Outside a `ScrollArea`, pass `hasGutter`. */
export function PurchaseBanner({ hasGutter }: { hasGutter?: boolean }): ReactNode {
	if (useIsPurchased()) return null;
	return (
		<View style={hasGutter && styles.gutter}>
			<Banner
				tone="info"
				icon={PencilOff}
				message="Reading and export only"
				action={{ label: "Buy Carrel", onPress: () => router.push("/purchase") }}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	gutter: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		paddingHorizontal: GUTTER,
		paddingTop: 8,
	},
});
