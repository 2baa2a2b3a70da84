import FileBox from "lucide-react-native/icons/file-box";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useServices } from "@/contexts/services-context";
import { getRecommendedByteCount } from "@/src/ai/local/memory-budget";
import type { ModelStatus } from "@/src/ai/local/model-catalog";
import { formatByteCount } from "@/src/services/byte-count";

const TRANSFER_NOTE =
	"Carrel never downloads a model. Save the file to this device first, from a source that you trust.";
const APPLE_NOTE =
	"If this device offers Apple Intelligence on iOS 26 or later, turn it on and you need no file.";

export function ModelGuidance({ status }: { status: ModelStatus }): ReactNode {
	const recommendedByteCount = getRecommendedByteCount(useServices().localModel.memory);
	const hasAppleNote = Platform.OS === "ios" && !status.systemModel;
	return (
		<Section
			label={status.activeSource ? "To use another model" : "What you need"}
			footnote={hasAppleNote ? `${TRANSFER_NOTE} ${APPLE_NOTE}` : TRANSFER_NOTE}
		>
			<ListGroup>
				<ListRow
					leading={<IconTile icon={FileBox} />}
					title="A GGUF file"
					description="A whole language model in one file, with a name that ends in .gguf."
				/>
				<ListRow
					leading={<IconTile icon={MessageSquareText} />}
					title="Made for chat"
					description="Look for “instruct” or “chat” in the name. “Q4” marks a compact version."
				/>
				<ListRow
					leading={<IconTile icon={Smartphone} />}
					title={`Up to ${formatByteCount(recommendedByteCount)}`}
					description="That suits this device’s memory. Smaller models are faster."
				/>
			</ListGroup>
		</Section>
	);
}
