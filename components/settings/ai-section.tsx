import type { ReactNode } from "react";
import { LocalModelRow } from "@/components/local-model/local-model-row";
import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";

export function AiSection(): ReactNode {
	return (
		<Section label="Co-author">
			<ListGroup>
				<LocalModelRow />
			</ListGroup>
		</Section>
	);
}
