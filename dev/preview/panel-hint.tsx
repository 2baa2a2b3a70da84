import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";

/** A line of the preview panel. It is selectable, so that a key or passphrase can be copied. */
export function PanelHint({ children }: PropsWithChildren): ReactNode {
	return (
		<Text selectable variant="caption" color="textSecondary" style={styles.hint}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	hint: { paddingBottom: 8 },
});
