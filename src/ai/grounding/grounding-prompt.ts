import { wrapUntrustedText } from "@/src/screening/inbound/wrap-untrusted-text";
import type { ModelRoute } from "@/src/services/model-route";
import type { GroundingReference } from "@/src/stores/schemas/grounding";

/** A source passage or an entity for a prompt. `label` and `text` are sanitized. */
export interface GroundingItem {
	readonly reference: GroundingReference;
	readonly label: string;
	readonly text: string;
}

export function formatGrounding(items: readonly GroundingItem[]): string {
	return items.map(({ label, text }) => wrapUntrustedText(label, text)).join("\n\n");
}

export function listReferences(items: readonly GroundingItem[] = []): GroundingReference[] {
	return items.map(({ reference }) => reference);
}

/** Takes whole `items` in order, except any that would take the total over `maxTokenCount`. */
export async function fitGrounding(
	route: Pick<ModelRoute, "countTokens">,
	items: readonly GroundingItem[],
	maxTokenCount: number,
): Promise<{ items: GroundingItem[]; tokenCount: number }> {
	const fittedItems: GroundingItem[] = [];
	let tokenCount = 0;
	for (const item of items) {
		const itemTokenCount = await route.countTokens(`${formatGrounding([item])}\n\n`);
		if (tokenCount + itemTokenCount > maxTokenCount) continue;
		fittedItems.push(item);
		tokenCount += itemTokenCount;
	}
	return { items: fittedItems, tokenCount };
}
