import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";

export function BrandHeader({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
	return (
		<View style={styles.header}>
			<Logo size={56} />
			<StatusText role="heading" aria-level={2} variant="largeTitle" isCentered>
				{title}
			</StatusText>
			<Text variant="callout" color="textSecondary" isCentered>
				{subtitle}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { alignItems: "center", gap: 8, paddingTop: 16, paddingBottom: 4 },
});
