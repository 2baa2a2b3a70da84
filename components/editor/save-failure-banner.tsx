import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { useObservable } from "@/hooks/use-observable";
import type { DocumentController } from "@/src/editor/document-controller";
import { getFailureMessage } from "@/src/services/app-error";
import { EditorNoticeArea } from "./editor-notice-area";

export function SaveFailureBanner({ controller }: { controller: DocumentController }): ReactNode {
	const saveState = useObservable(controller.saveState);
	if (saveState.status !== "failed") return null;
	return (
		<EditorNoticeArea>
			<Banner
				tone="error"
				icon={TriangleAlert}
				message={`Your latest changes are not saved. ${getFailureMessage(saveState.failure)}`}
				action={{ label: "Retry", onPress: () => controller.flushEdits() }}
			/>
		</EditorNoticeArea>
	);
}
