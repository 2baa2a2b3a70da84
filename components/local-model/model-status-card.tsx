import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Text } from "@/components/ui/text";
import type { ModelStatus } from "@/src/ai/local/model-catalog";

export function ModelStatusCard({ status }: { status: ModelStatus }): ReactNode {
	const isImported = status.activeSource === "imported";
	const model = isImported ? status.importedModel : status.systemModel;
	if (!model) {
		return (
			<Card>
				<CardHeader
					icon={Sparkles}
					title="No model yet"
					subtitle="Import one to use the co-author"
				/>
				<Text variant="callout" color="textSecondary">
					With a model on this device, the co-author works offline and your words stay here. You can
					write without one.
				</Text>
			</Card>
		);
	}
	return (
		<Card>
			<CardHeader
				icon={Sparkles}
				tone="success"
				title={model.name}
				subtitle={isImported ? "Imported" : "Built in"}
				accessory={<Badge label="Ready" tone="success" icon={Check} />}
			/>
			<Text variant="callout" color="textSecondary">
				This model works offline. Nothing that it reads leaves this device.
			</Text>
		</Card>
	);
}
