import type { ReactNode } from "react";
import { SOURCE_ICONS } from "@/components/sources/source-labels";
import { EmptyState } from "@/components/ui/states";
import type { Source } from "@/src/stores/schemas/source";

/** Says why a source has no text to show. */
export function MissingText({ source }: { source: Source }): ReactNode {
	return <EmptyState icon={SOURCE_ICONS[source.kind]} {...describeState(source)} />;
}

function describeState({ state }: Source): { title: string; message: string } {
	switch (state) {
		case "ready":
			return { title: "No text", message: "This source has a citation but no text." };
		case "failed":
			return {
				title: "No text yet",
				message: "The text appears here once the source has been read.",
			};
		default:
			return {
				title: state === "queued" ? "Waiting its turn" : "Working on this device",
				message: "The text appears here when it is ready. You can keep writing meanwhile.",
			};
	}
}
