import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Icon } from "./icon";
import { useSurfaceColor } from "./surface";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
	label: string;
	onPress(): void;
	icon?: LucideIcon;
	trailingIcon?: LucideIcon;
	accessibilityLabel?: string;
	/** Makes the chip one option of a single choice. */
	isSelected?: boolean;
	/** Emphasizes the suggested action among several. */
	isPrimary?: boolean;
}

export function Chip({
	label,
	onPress,
	icon,
	trailingIcon,
	accessibilityLabel,
	isSelected,
	isPrimary,
}: ChipProps): ReactNode {
	const colors = useColors();
	const surfaceColor = useSurfaceColor();
	const isInverted = isSelected || isPrimary;
	const color = isInverted ? "onPrimary" : "text";
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-label={accessibilityLabel ?? label}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.touchTarget}
		>
			<View style={[styles.chip, { backgroundColor: isInverted ? colors.primary : surfaceColor }]}>
				{icon && <Icon icon={icon} size={15} color={color} />}
				<Text variant="label" color={color} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
			</View>
		</Touchable>
	);
}

/** Wraps chips onto as many lines as they need. Pass `choiceLabel` if they are a single choice. */
export function ChipGroup({
	choiceLabel,
	children,
}: PropsWithChildren<{ choiceLabel?: string }>): ReactNode {
	return (
		<View
			role={choiceLabel ? "radiogroup" : undefined}
			aria-label={choiceLabel}
			style={styles.group}
		>
			{children}
		</View>
	);
}

/** One line of chips that scrolls sideways. It adds the screen's gutter itself. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.bar}
			contentContainerStyle={styles.barContent}
		>
			{children}
		</ScrollView>
	);
}

/** The single choice below a `ScreenHeader` that filters or switches the screen's content. */
export function FilterBar({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
	return (
		<View role="radiogroup" aria-label={label} style={styles.filterBar}>
			<ChipBar>{children}</ChipBar>
		</View>
	);
}

const styles = StyleSheet.create({
	touchTarget: {
		minHeight: MIN_TOUCH_SIZE,
		maxWidth: "100%",
		flexShrink: 1,
		justifyContent: "center",
		paddingVertical: 4,
	},
	chip: {
		minHeight: 36,
		minWidth: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 13,
		paddingVertical: 4,
		borderRadius: RADII.pill,
	},
	label: { flexShrink: 1 },
	group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
	bar: { flexGrow: 0, flexShrink: 0 },
	barContent: { gap: 8, paddingHorizontal: GUTTER },
	filterBar: { ...CONTENT_COLUMN, paddingTop: 8 },
});
