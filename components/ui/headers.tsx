import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { BackButton } from "./back-button";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ScreenHeaderProps {
	title: string;
	subtitle?: ReactNode;
	/** Replaces the Back button. */
	leading?: ReactNode;
	trailing?: ReactNode;
	/** Adds a chevron and makes the title a button. */
	onTitlePress?(): void;
}

/** The centred header of a pushed screen. */
export function ScreenHeader({
	title,
	subtitle,
	leading,
	trailing,
	onTitlePress,
}: ScreenHeaderProps): ReactNode {
	const styles = useStyles();
	const titles = (
		<>
			<View style={styles.titleLine}>
				<Text
					role="heading"
					aria-level={1}
					variant="headline"
					maxFontSizeMultiplier={1.5}
					numberOfLines={1}
					style={styles.title}
				>
					{title}
				</Text>
				{onTitlePress && <Icon icon={ChevronDown} size={16} />}
			</View>
			{subtitle !== undefined && (
				<Text
					variant="caption"
					color="textSecondary"
					maxFontSizeMultiplier={1.5}
					numberOfLines={1}
					isCentered
				>
					{subtitle}
				</Text>
			)}
		</>
	);
	return (
		<View style={styles.screenHeader}>
			<View style={styles.side}>{leading ?? <BackButton />}</View>
			{onTitlePress ? (
				<Touchable onPress={onTitlePress} style={styles.titles}>
					{titles}
				</Touchable>
			) : (
				<View style={styles.titles}>{titles}</View>
			)}
			<View style={[styles.side, styles.trailing]}>{trailing}</View>
		</View>
	);
}

/** The large title of a tab. Its children, such as a search field, go below the title. */
export function TabHeader({
	title,
	trailing,
	children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.tabHeader}>
			<View style={styles.tabTitleLine}>
				<Text role="heading" aria-level={1} variant="largeTitle">
					{title}
				</Text>
				{trailing}
			</View>
			{children}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	screenHeader: {
		minHeight: 60,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: 8,
		paddingVertical: 4,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.outline,
	},
	side: { minWidth: 56, flexDirection: "row" },
	trailing: { justifyContent: "flex-end" },
	titles: {
		flex: 1,
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "center",
		borderRadius: RADII.tile,
	},
	titleLine: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 },
	title: { flexShrink: 1 },
	tabHeader: { ...CONTENT_COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
	tabTitleLine: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: GUTTER,
	},
}));
