import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/use-text-space";
import { Icon } from "./icon";
import { SwitchIndicator } from "./switch-indicator";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowLabelProps {
	title: string;
	description?: string;
	icon?: LucideIcon;
	/** Takes the place of `icon`, for example with an `IconTile`. */
	leading?: ReactNode;
	isDestructive?: boolean;
}

interface ListRowProps extends RowLabelProps {
	/** A short status before the chevron. */
	value?: string;
	/** Replaces the chevron that a pressable row has. Pass `null` for neither. */
	trailing?: ReactNode;
	onPress?(): void;
	onLongPress?(): void;
	isDisabled?: boolean;
}

export function ListRow({
	value,
	trailing,
	onPress,
	onLongPress,
	isDisabled,
	...label
}: ListRowProps): ReactNode {
	const isValueBelowTitle = useIsLargeText() && value !== undefined;
	const description = isValueBelowTitle
		? [value, label.description].filter(Boolean).join("\n")
		: label.description;
	const content = (
		<>
			<RowLabel {...label} description={description} />
			<View style={styles.trailing}>
				{value !== undefined && !isValueBelowTitle && (
					<Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.value}>
						{value}
					</Text>
				)}
				{onPress && trailing === undefined ? (
					<Icon icon={ChevronRight} size={18} color="textSecondary" />
				) : (
					trailing
				)}
			</View>
		</>
	);
	if (!onPress) return <View style={styles.row}>{content}</View>;
	return (
		<Touchable disabled={isDisabled} onPress={onPress} onLongPress={onLongPress} style={styles.row}>
			{content}
		</Touchable>
	);
}

interface SwitchRowProps extends RowLabelProps {
	isOn: boolean;
	onChange(isOn: boolean): void;
	isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...label }: SwitchRowProps): ReactNode {
	return (
		<Touchable
			role="switch"
			aria-label={label.title}
			accessibilityHint={label.description}
			aria-checked={isOn}
			disabled={isDisabled}
			onPress={() => onChange(!isOn)}
			style={styles.row}
		>
			<RowLabel {...label} />
			<SwitchIndicator isOn={isOn} />
		</Touchable>
	);
}

interface RadioRowProps extends RowLabelProps {
	isSelected: boolean;
	onPress(): void;
}

export function RadioRow({ isSelected, onPress, ...label }: RadioRowProps): ReactNode {
	return (
		<Touchable
			role="radio"
			aria-label={label.title}
			accessibilityHint={label.description}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.row}
		>
			<RowLabel {...label} />
			{isSelected && <Icon icon={Check} color="success" />}
		</Touchable>
	);
}

function RowLabel({ title, description, icon, leading, isDestructive }: RowLabelProps): ReactNode {
	const maxLineCount = useIsLargeText() ? 6 : 3;
	return (
		<>
			{icon ? <Icon icon={icon} color={isDestructive ? "error" : "textSecondary"} /> : leading}
			<View style={styles.label}>
				<Text
					variant="rowTitle"
					color={isDestructive ? "error" : "text"}
					numberOfLines={maxLineCount}
				>
					{title}
				</Text>
				{description ? (
					<Text variant="caption" color="textSecondary">
						{description}
					</Text>
				) : null}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 11 },
	label: { flex: 1, gap: 1 },
	trailing: { maxWidth: "45%", flexDirection: "row", alignItems: "center", gap: 2 },
	value: { flexShrink: 1 },
});
