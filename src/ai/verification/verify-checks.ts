import { loadSegments, type Segment } from "@/src/ai/retrieval/source-segments";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { RecordStore } from "@/src/stores/record-store";
import type { Source } from "@/src/stores/schemas/source";
import { createSourceResolver } from "./attributions";
import type { Check, Finding } from "./check";
import { type Evidence, evaluateEvidence, type ResolvedAttribution } from "./evaluate-evidence";
import { findSegmentStart } from "./locators";
import { createSegmentScanner } from "./scan-segments";

export interface VerificationReport {
	/** In text order. */
	readonly findings: readonly Finding[];
	/** The number of sources whose text was searched. */
	readonly searchedCount: number;
	/** The number of sources that have no text, because they are still queued or have failed. */
	readonly emptyCount: number;
	readonly unreadableCount: number;
}

interface VerificationRequest {
	readonly projectId: string;
	readonly checks: readonly Check[];
	/** Searched for any statement that no source has. */
	readonly documentText?: string;
	readonly yieldIfDue: YieldIfDue;
	onProgress?(fraction: number): void;
}

interface Lookup {
	readonly check: Check;
	readonly attributions: readonly ResolvedAttribution[];
	readonly evidence: Evidence[];
}

/** Looks up each check in the project's sources. It decrypts one source at a time. */
export async function verifyChecks(
	store: RecordStore,
	{ projectId, checks, documentText = "", yieldIfDue, onProgress }: VerificationRequest,
): Promise<VerificationReport> {
	const { records: sources, unreadableCount } = await store.loadRecords("sources", projectId);
	const counts = { searchedCount: 0, emptyCount: 0, unreadableCount };
	if (checks.length === 0) return { findings: [], ...counts };

	const lookups = await createLookups(checks, sources, yieldIfDue);
	const scanSegments = createSegmentScanner(checks, yieldIfDue);
	for (const [index, source] of sources.entries()) {
		const segments = await loadSegments(store, source.id);
		if (!segments) counts.unreadableCount += 1;
		else if (segments.length === 0) counts.emptyCount += 1;
		else counts.searchedCount += 1;

		const detailOccurrences = await scanSegments([createDetailsSegment(source)]);
		const textOccurrences = await scanSegments(segments ?? []);
		for (const { check, attributions, evidence } of lookups) {
			// The source that a citation stands for is better evidence than one that mentions it.
			if (detailOccurrences.has(check))
				evidence.push({ source, locators: [""], score: check.kind === "citation" ? 1 : -1 });
			if (check.query.type === "source" && attributions[0]?.sources.includes(source))
				evidence.push(
					createSourceEvidence(source, segments ?? [], check.query.attribution.locator),
				);
			for (const occurrence of textOccurrences.get(check) ?? [])
				evidence.push({ ...occurrence, source });
		}
		onProgress?.((index + 1) / sources.length);
	}

	const documentOccurrences = await scanSegments([{ locator: "", text: documentText }]);
	const findings = lookups.map(({ check, attributions, evidence }): Finding => {
		const finding = evaluateEvidence(check, attributions, evidence);
		const isOnlyInDocument = finding.status === "notFound" && documentOccurrences.has(check);
		// The document is no evidence for words that are attributed to a source.
		const isAttributed = attributions.some((attribution) => attribution.sources.length > 0);
		return isOnlyInDocument && !isAttributed ? { ...finding, status: "foundInDocument" } : finding;
	});
	return { findings, ...counts };
}

async function createLookups(
	checks: readonly Check[],
	sources: readonly Source[],
	yieldIfDue: YieldIfDue,
): Promise<Lookup[]> {
	const resolveSources = createSourceResolver(sources);
	const lookups: Lookup[] = [];
	for (const check of checks) {
		const attributions = (
			check.query.type === "source" ? [check.query.attribution] : check.attributions
		).map((attribution) => ({ ...attribution, sources: resolveSources(attribution) }));
		lookups.push({ check, attributions, evidence: [] });
		await yieldIfDue();
	}
	return lookups;
}

/** It omits the summary, which a model may have written. */
function createDetailsSegment({
	title,
	author,
	publicationDate,
	reference,
	origin,
}: Source): Segment {
	return { locator: "", text: [title, reference, author, publicationDate, origin].join(" | ") };
}

/** Points at the segment with the cited locator, or at the last one if there is none. */
function createSourceEvidence(
	source: Source,
	segments: readonly Segment[],
	citedLocator: string,
): Evidence {
	const match = findSegmentStart(segments, citedLocator);
	const locator = citedLocator ? (segments.at(match?.segmentIndex ?? -1)?.locator ?? "") : "";
	return { source, locators: [locator], score: 0, match };
}
