import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { useObservable } from "@/hooks/use-observable";
import type { DocumentController } from "@/src/editor/document-controller";
import { getFailureMessage } from "@/src/services/app-error";
import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/metrics";

export function SaveFailureBanner({ controller }: { controller: DocumentController }): ReactNode {
	const saveState = useObservable(controller.saveState);
	if (saveState.status !== "failed") return null;
	return (
		<View style={styles.container}>
			<Banner
				tone="error"
				icon={TriangleAlert}
				message={`Your latest changes are not saved. ${getFailureMessage(saveState.failure)}`}
				action={{ label: "Retry", onPress: () => controller.flushEdits() }}
			/>
		</View>
	);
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
