import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";

/** Aligns a banner or notice between the editor's header and the document. */
export function EditorNoticeArea({ children }: PropsWithChildren): ReactNode {
	return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
	container: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 8 },
});
