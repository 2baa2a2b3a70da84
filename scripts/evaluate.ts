import { writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { printMetrics } from "@/benchmarks/metric";
import type { Evaluator } from "./evaluate/evaluator";
import { evaluateHtml } from "./evaluate/html";
import { evaluatePdf } from "./evaluate/pdf";
import { evaluateScreening } from "./evaluate/screening";

const SUBCOMMANDS: Record<string, Evaluator> = {
	html: evaluateHtml,
	pdf: evaluatePdf,
	screening: evaluateScreening,
};

async function runEvaluation(): Promise<void> {
	const { positionals, values } = parseArgs({
		allowPositionals: true,
		options: { output: { type: "string" } },
	});
	const [subcommand = "", inputDirectory] = positionals;
	const evaluateDirectory = SUBCOMMANDS[subcommand];
	if (!evaluateDirectory || inputDirectory === undefined) {
		const subcommands = Object.keys(SUBCOMMANDS).join("|");
		throw new Error(`Usage: npm run evaluate -- ${subcommands} DIRECTORY [--output FILE]`);
	}
	const { metrics, output } = await evaluateDirectory(inputDirectory);
	printMetrics(metrics);
	if (values.output) await writeFile(values.output, `${JSON.stringify(output)}\n`);
}

runEvaluation().catch((error: unknown) => {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
});
