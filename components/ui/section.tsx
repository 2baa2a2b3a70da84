import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text";

export function SectionLabel({ label }: { label: string }): ReactNode {
	return (
		<Text
			role="heading"
			aria-level={2}
			variant="overline"
			color="textSecondary"
			style={styles.inset}
		>
			{label}
		</Text>
	);
}

export function Section({
	label,
	footnote,
	children,
}: PropsWithChildren<{ label?: string; footnote?: string }>): ReactNode {
	return (
		<View style={styles.section}>
			{label !== undefined && <SectionLabel label={label} />}
			{children}
			{footnote !== undefined && (
				<Text variant="caption" color="textSecondary" style={styles.inset}>
					{footnote}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 8 },
	inset: { paddingHorizontal: 6 },
});
