import { AppError } from "@/src/services/app-error";
import type { RecordStore } from "@/src/stores/record-store";
import { matchProtectedTerms } from "./outbound/match-protected-terms";
import type { ProtectedMatch } from "./outbound/protected-match";
import type { ProtectedTermIndex } from "./outbound/protected-term-index";
import { getTermIndex, loadScreeningRecords } from "./term-index-cache";

/** Project text that is meant to leave the device, with the user's decisions about it. */
export interface OutboundText {
	readonly projectId: string;
	readonly text: string;
	/** Whether the user changed the text during review. */
	readonly isEdited: boolean;
	/** The `termKey` of each probable match that the user kept for this text only. */
	readonly keptTermKeys: readonly string[];
}

/** Text that passed screening. The private field makes the type nominal, so no literal satisfies it. */
class ScreenedPayload {
	readonly #content: OutboundText;

	constructor({ projectId, text, isEdited, keptTermKeys }: OutboundText) {
		this.#content = Object.freeze({ projectId, text, isEdited, keptTermKeys: [...keptTermKeys] });
	}

	get content(): OutboundText {
		return this.#content;
	}
}

export type { ScreenedPayload };

export function isBlockingMatch(match: ProtectedMatch, keptTermKeys: readonly string[]): boolean {
	return match.certainty === "exact" || !keptTermKeys.includes(match.termKey);
}

export function findBlockingMatches(
	index: ProtectedTermIndex,
	{ text, keptTermKeys }: OutboundText,
): ProtectedMatch[] {
	return matchProtectedTerms(index, text).filter((match) => isBlockingMatch(match, keptTermKeys));
}

/** Throws `protectedTermFound`. Call `loadScreeningRecords` first. */
export function assertNoBlockingMatches(store: RecordStore, outbound: OutboundText): void {
	const matchCount = findBlockingMatches(getTermIndex(store, outbound.projectId), outbound).length;
	if (matchCount > 0) {
		throw new AppError("protectedTermFound", `text has ${matchCount} blocking matches`);
	}
}

/** The only source of a `ScreenedPayload`. Rejects with `protectedTermFound` or `entityUnreadable`. */
export async function screenOutboundText(
	store: RecordStore,
	outbound: OutboundText,
): Promise<ScreenedPayload> {
	await loadScreeningRecords(store, outbound.projectId);
	assertNoBlockingMatches(store, outbound);
	return new ScreenedPayload(outbound);
}
