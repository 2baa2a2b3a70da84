import { v4 as createId } from "uuid";
import { takeStart } from "@/src/ai/text-excerpt";
import { hasErrorCode } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import { type Change, updateRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import { MAX_SOURCE_TITLE_LENGTH, type Source } from "@/src/stores/schemas/source";
import type { ContentTypes } from "@/src/stores/tables";

type NewSource = Pick<Source, "projectId" | "kind" | "title"> & Partial<Source>;
type SourceDetails = Pick<Source, "title" | "author" | "publicationDate">;

export function createSource(clock: Clock, fields: NewSource): Source {
	return {
		id: createId(),
		origin: "",
		author: "",
		publicationDate: "",
		reference: "",
		blobRef: null,
		summary: "",
		state: "queued",
		error: null,
		importedAt: clock.getTime(),
		...fields,
	};
}

/** Returns `undefined` for a source that has not been read yet. Rejects with `recordUnreadable`. */
export async function loadSourceContent(
	store: RecordStore,
	sourceId: string,
): Promise<ContentTypes["sources"] | undefined> {
	try {
		return await store.loadContent("sources", sourceId);
	} catch (error) {
		if (hasErrorCode(error, "recordNotFound")) return undefined;
		throw error;
	}
}

/** Returns one line of at most `maxLength` characters. */
export function formatTitle(text: string, maxLength = MAX_SOURCE_TITLE_LENGTH): string {
	const line = text.replace(/\s+/g, " ").trim();
	return line.length > maxLength ? `${takeStart(line, maxLength - 1)}…` : line;
}

/** The title of a link whose page has not stated one. */
export function formatLinkTitle(url: string): string {
	return formatTitle(url.replace(/^https?:\/\/(?:www\.)?|\/$/g, ""));
}

function hasLinkTitle({ title, origin }: Source): boolean {
	return title === formatLinkTitle(origin);
}

/** Moves a link to `url`. A title that the user chose is kept. */
export function updateLinkOrigin(sourceId: string, url: string): Change {
	return updateRecord("sources", sourceId, (source) => ({
		origin: url,
		title: hasLinkTitle(source) ? formatLinkTitle(url) : source.title,
	}));
}

/** Adds what a page or a file says about itself. The user's entries and file names are kept. */
export function fillSourceDetails(sourceId: string, details: SourceDetails): Change {
	return updateRecord("sources", sourceId, (source) => ({
		title: (hasLinkTitle(source) && formatTitle(details.title)) || source.title,
		author: source.author || formatTitle(details.author),
		publicationDate: source.publicationDate || formatTitle(details.publicationDate),
	}));
}
