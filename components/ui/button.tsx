import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/use-text-space";
import type { ColorName } from "@/theme/colors";
import { CONTROL_HEIGHT, RADII } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { useSurfaceColor } from "./surface";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "destructive" | "plain" | "plainStrong";

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
	primary: "onPrimary",
	secondary: "text",
	destructive: "error",
	plain: "textSecondary",
	plainStrong: "text",
};

interface ButtonProps {
	label: string;
	onPress(): void;
	variant?: ButtonVariant;
	icon?: LucideIcon;
	isDisabled?: boolean;
	isPending?: boolean;
}

export function Button({
	label,
	onPress,
	variant = "primary",
	icon,
	isDisabled,
	isPending,
}: ButtonProps): ReactNode {
	const colors = useColors();
	const isLargeText = useIsLargeText();
	const backgroundColors: Record<ButtonVariant, string> = {
		primary: colors.primary,
		secondary: useSurfaceColor(),
		destructive: colors.errorContainer,
		plain: "transparent",
		plainStrong: "transparent",
	};
	const color = LABEL_COLORS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={isPending}
			disabled={isDisabled}
			onPress={isPending ? undefined : onPress}
			style={[styles.button, { backgroundColor: backgroundColors[variant] }]}
		>
			{isPending ? (
				<Spinner color={color} />
			) : (
				icon && !isLargeText && <Icon icon={icon} color={color} />
			)}
			<Text variant="button" color={color} isCentered style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

/** Lays out buttons side by side at equal widths. With large text, the last one goes on top. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
	if (useIsLargeText()) return <View style={styles.column}>{children}</View>;
	return (
		<View style={styles.row}>
			{Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: CONTROL_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingHorizontal: 20,
		paddingVertical: 8,
		borderRadius: RADII.card,
	},
	label: { flexShrink: 1 },
	row: { flexDirection: "row", gap: 10 },
	column: { flexDirection: "column-reverse", gap: 10 },
	rowItem: { flex: 1 },
});
