import { type PropsWithChildren, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glow } from "@/components/ui/glow";
import { ScrollArea } from "@/components/ui/scrolling";
import { GUTTER } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/theme";

/** Relative to the space below the content. Only light text keeps its contrast over the glow's edge. */
const GLOW_HEIGHTS = { light: "105%", dark: "135%" } as const;

/** A screen whose full glow fills the space that its content leaves, at any screen or text size. */
export function GlowScreen({
	footer,
	children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
	const { top, bottom } = useSafeAreaInsets();
	const scheme = useContext(ColorSchemeContext);
	return (
		<View style={[styles.screen, { paddingTop: top }]}>
			<ScrollArea contentStyle={styles.scrollContent}>
				<View style={styles.topSpacer} />
				<View style={styles.column}>{children}</View>
				<View style={[styles.glowArea, { paddingBottom: bottom + GUTTER }]}>
					<Glow opacity={1} height={GLOW_HEIGHTS[scheme]} />
					{/* The centre of the glow is bright in both colour schemes. */}
					<ColorSchemeContext value="light">
						<View style={styles.column}>{footer}</View>
					</ColorSchemeContext>
				</View>
			</ScrollArea>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	scrollContent: { maxWidth: "100%", padding: 0, gap: 0 },
	topSpacer: { flexGrow: 1, minHeight: GUTTER },
	column: {
		zIndex: 1,
		width: "100%",
		maxWidth: 440,
		alignSelf: "center",
		gap: 10,
		paddingHorizontal: GUTTER,
	},
	glowArea: { flexGrow: 3, minHeight: 136, justifyContent: "flex-end", paddingTop: GUTTER },
});
