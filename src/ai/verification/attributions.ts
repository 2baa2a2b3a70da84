import { formatKeyPhrase } from "@/src/ai/retrieval/key-phrase";
import type { Annotation, FlatBlock } from "@/src/documents/flat-body";
import type { TextMatch } from "@/src/documents/text-search";
import type { Source } from "@/src/stores/schemas/source";
import type { Attribution } from "./check";
import { PAGE_PATTERN } from "./locators";

const LEAD_IN_PATTERN =
	/according to ([^,:“"‘]+)|^([^,:“"‘]+?) (?:says|said|states|stated|provides|provided|reads|records|notes|noted|writes|wrote|found|held|concludes|concluded)\b/i;

export function createAttribution(text: string): Attribution {
	return { text, locator: (text.match(PAGE_PATTERN) ?? []).join(", ") };
}

export function getAnnotationAttribution({ text, citation }: Annotation): Attribution {
	if (!citation) return createAttribution(text);
	const { title, locator, sourceId } = citation;
	return { text: [title, locator].filter(Boolean).join(", "), locator, sourceId };
}

/**
 * Returns the references from the end of `quotation` to the end of `sentence`, or else the name in
 * a lead-in such as "According to the lease".
 */
export function findAttributions(
	{ text, annotations }: FlatBlock,
	quotation: TextMatch,
	sentence: TextMatch,
): Attribution[] {
	const parentheses = text.slice(quotation.end, sentence.end).match(/(?<=[([])[^()[\]]+(?=[)\]])/g);
	const attributions = [
		...annotations
			.filter(({ start }) => start >= quotation.start && start < sentence.end)
			.map(getAnnotationAttribution),
		...(parentheses ?? []).map(createAttribution),
	];
	if (attributions.length > 0) return attributions;
	const leadIn = LEAD_IN_PATTERN.exec(text.slice(sentence.start, quotation.start));
	return leadIn ? [createAttribution(leadIn.slice(1).join("").trim())] : [];
}

/** Returns a function that lists the sources which an attribution names by id, title, author or reference. */
export function createSourceResolver(
	sources: readonly Source[],
): (attribution: Attribution) => Source[] {
	const entries = sources.map((source) => ({ source, phrases: listNamePhrases(source) }));
	return ({ text, sourceId }) => {
		if (sourceId) return sources.filter(({ id }) => id === sourceId);
		const phrase = formatKeyPhrase(text);
		return entries
			.filter(({ phrases }) => phrases.some((name) => phrase.includes(name)))
			.map(({ source }) => source);
	};
}

function listNamePhrases({ title, author, reference }: Source): string[] {
	const surname = author
		.split(/[,;&]| and | et al/)[0]
		?.match(/\p{Lu}\p{Ll}\S*/gu)
		?.at(-1);
	return [title.replace(/\.pdf$/i, ""), surname ?? author, reference]
		.map(formatKeyPhrase)
		.filter((phrase) => phrase.trim() !== "");
}
