import type { Metric } from "@/benchmarks/metric";

export interface Evaluation {
	readonly metrics: readonly Metric[];
	/** Written to the `--output` file as JSON. */
	readonly output: unknown;
}

export type Evaluator = (inputDirectory: string) => Promise<Evaluation>;
