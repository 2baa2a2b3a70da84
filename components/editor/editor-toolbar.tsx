import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import type { DocumentController } from "@/src/editor/document-controller";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

export function EditorToolbar({ controller }: { controller: DocumentController }): ReactNode {
	return (
		<View role="toolbar" style={useStyles().toolbar}>
			<IconButton
				icon={Undo2}
				label="Undo"
				onPress={() => controller.sendCommand({ type: "undo" })}
			/>
			<IconButton
				icon={Redo2}
				label="Redo"
				onPress={() => controller.sendCommand({ type: "redo" })}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	toolbar: {
		flexDirection: "row",
		margin: 12,
		padding: 5,
		borderRadius: RADII.pill,
		backgroundColor: colors.surface,
	},
}));
