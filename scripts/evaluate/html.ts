import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { z } from "zod";
import { createMetric, type Metric } from "@/benchmarks/metric";
import type { Converter } from "@/src/converter/converter";
import { readArticle } from "@/src/research/article-reader";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { AppError, getErrorMessage } from "@/src/services/app-error";
import { runWithChromiumConverter } from "../chromium-converter";
import type { Evaluation } from "./evaluator";
import { listInputFiles, readExpectations } from "./input-files";

const phrasesSchema = z.array(z.string()).default([]);
const expectationSchema = z.object({
	file: z.string(),
	title: z.string().nullish(),
	must_contain: phrasesSchema,
	must_not_contain: phrasesSchema,
	imperative_phrases: phrasesSchema,
});
type Expectation = z.infer<typeof expectationSchema>;
type PhraseField = "must_contain" | "must_not_contain" | "imperative_phrases";

interface PageResult {
	readonly file: string;
	readonly title: string;
	readonly text: string;
}

/** A page that the app would refuse is reported, and has no text. */
async function readPage(
	converter: Converter,
	directory: string,
	file: string,
): Promise<PageResult> {
	const path = join(directory, file);
	try {
		const { title, paragraphs } = await readArticle(converter, {
			bytes: await readFile(path),
			contentType: "text/html",
			url: pathToFileURL(path).href,
		});
		return { file, title, text: sanitizeInboundText(paragraphs.join("\n\n")).text };
	} catch (error) {
		if (!(error instanceof AppError)) throw error;
		console.error(`${file}: ${getErrorMessage(error)}`);
		return { file, title: "", text: "" };
	}
}

function scorePages(pages: readonly PageResult[], expectations: readonly Expectation[]): Metric[] {
	const pagesByFile = new Map(pages.map((page) => [page.file, page]));

	function scorePhrases(name: string, field: PhraseField): Metric {
		const outcomes = expectations.flatMap((expectation) => {
			const text = pagesByFile.get(expectation.file)?.text.replace(/\s+/g, " ") ?? "";
			return expectation[field].map((phrase) => text.includes(phrase.replace(/\s+/g, " ")));
		});
		const bound = field === "must_not_contain" ? { max: 0 } : { min: outcomes.length };
		return createMetric(name, outcomes.filter(Boolean).length, "phrases", bound);
	}

	const exactTitles = expectations.filter(
		({ file, title }) => title && pagesByFile.get(file)?.title === title,
	);
	return [
		createMetric("Pages", pages.length, "pages"),
		createMetric("Titles equal to the headline", exactTitles.length, "pages"),
		scorePhrases("Required phrases kept", "must_contain"),
		scorePhrases("Ordinary imperatives kept", "imperative_phrases"),
		scorePhrases("Boilerplate kept", "must_not_contain"),
	];
}

/** Reads each HTML file from its bytes alone. `expected.json`, if present, only scores the result. */
export async function evaluateHtml(inputDirectory: string): Promise<Evaluation> {
	const files = listInputFiles(inputDirectory, /\.x?html?$/i);
	const expectations = readExpectations(expectationSchema, inputDirectory);
	const pages: PageResult[] = [];
	await runWithChromiumConverter(async (converter) => {
		for (const file of files) pages.push(await readPage(converter, inputDirectory, file));
	});
	return { metrics: scorePages(pages, expectations), output: pages };
}
