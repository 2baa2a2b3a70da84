import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/metrics";

/** Aligns a banner or notice between the editor's header and the document. */
export function EditorNoticeArea({ children }: PropsWithChildren): ReactNode {
	return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
	container: {
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		alignSelf: "center",
		paddingHorizontal: GUTTER,
		paddingVertical: 8,
	},
});
