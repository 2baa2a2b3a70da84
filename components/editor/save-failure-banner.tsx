import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import type { DocumentController } from "@/src/editor/document-controller";
import { EditorNoticeArea } from "./editor-notice-area";
import { useSaveFailureMessage } from "./use-save-failure-message";

export function SaveFailureBanner({ controller }: { controller: DocumentController }): ReactNode {
	const failureMessage = useSaveFailureMessage(controller);
	if (!failureMessage) return null;
	return (
		<EditorNoticeArea>
			<Banner
				tone="error"
				isAlert
				icon={TriangleAlert}
				message={`Your latest changes are not saved. ${failureMessage}`}
				action={{ label: "Retry", onPress: () => controller.flushEdits() }}
			/>
		</EditorNoticeArea>
	);
}
