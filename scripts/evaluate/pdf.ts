import { readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { createMetric, type Metric } from "@/benchmarks/metric";
import { readPdfPages } from "@/benchmarks/pdf-pages";
import type { Converter } from "@/src/converter/converter";
import { AppError } from "@/src/services/app-error";
import { isEnglishWord } from "@/webviews/converter/pdf/text/dictionary";
import { runWithChromiumConverter } from "../chromium-converter";
import type { Evaluation } from "./evaluator";
import { listInputFiles, readExpectations } from "./input-files";

const expectationSchema = z.object({
	file: z.string(),
	password: z.string().nullish(),
	page_count: z.number().optional(),
	has_text_layer: z.boolean().default(true),
	phrases: z.array(z.object({ page: z.number(), text: z.string() })).default([]),
});
type Expectation = z.infer<typeof expectationSchema>;

/** Reads each PDF in `inputDirectory`. The reader gets only the passwords from `expected.json`. */
export async function evaluatePdf(inputDirectory: string): Promise<Evaluation> {
	const expectations = readExpectations(expectationSchema, inputDirectory);
	const fileNames = listInputFiles(inputDirectory, /\.pdf$/i);
	const pagesByFile = new Map<string, string[]>();
	await runWithChromiumConverter(async (converter) => {
		for (const file of fileNames) {
			const password =
				expectations.find((expectation) => expectation.file === file)?.password ?? undefined;
			pagesByFile.set(file, await readPageTexts(converter, join(inputDirectory, file), password));
		}
	});
	return {
		metrics: scorePages(expectations, (file) => pagesByFile.get(file) ?? []),
		output: [...pagesByFile].map(([file, pages]) => ({ file, pages })),
	};
}

/** A file that the reader refuses is reported and has no pages. */
async function readPageTexts(
	converter: Converter,
	path: string,
	password?: string,
): Promise<string[]> {
	try {
		const pages = await readPdfPages(converter, readFileSync(path), { password });
		return pages.map((page) => page.text);
	} catch (error) {
		if (!(error instanceof AppError)) throw error;
		console.error(`${path}: ${error.code}`);
		return [];
	}
}

function scorePages(
	expectations: readonly Expectation[],
	getPages: (file: string) => string[],
): Metric[] {
	const pageCountResults = expectations
		.filter((expectation) => expectation.page_count !== undefined)
		.map((expectation) => getPages(expectation.file).length === expectation.page_count);
	const phraseResults = expectations.flatMap(({ file, phrases }) =>
		phrases.map(({ page, text }) =>
			normalizeText(getPages(file)[page - 1] ?? "").includes(normalizeText(text)),
		),
	);
	const scanMetrics = expectations
		.filter((expectation) => !expectation.has_text_layer)
		.map(({ file }) => {
			const words =
				getPages(file)
					.join(" ")
					.toLowerCase()
					.match(/\p{L}{2,}/gu) ?? [];
			const percentage = (100 * words.filter(isEnglishWord).length) / Math.max(words.length, 1);
			return createMetric(`Dictionary words in ${file}`, percentage, "%", { min: 85 });
		});
	return [
		createCountMetric("Correct page counts", pageCountResults),
		createCountMetric("Phrases found", phraseResults),
		...scanMetrics,
	];
}

function createCountMetric(name: string, results: readonly boolean[]): Metric {
	return createMetric(name, results.filter(Boolean).length, `of ${results.length}`, {
		min: results.length,
	});
}

function normalizeText(text: string): string {
	return text
		.normalize("NFKC")
		.replace(/[\u202A-\u202E]/g, "")
		.replace(/\s+/g, " ");
}
