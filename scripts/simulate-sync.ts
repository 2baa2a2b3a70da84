import { parseArgs } from "node:util";
import { z } from "zod";
import { runSimulation } from "./sync-simulation/simulation";

const integerSchema = z.coerce.number().int().nonnegative();

async function simulateSeeds(): Promise<void> {
	const { values } = parseArgs({
		options: {
			first: { type: "string", default: "0" },
			count: { type: "string", default: "1000" },
		},
	});
	const firstSeed = integerSchema.parse(values.first);
	const seedCount = integerSchema.parse(values.count);
	let passedCount = 0;
	let tokenCount = 0;
	let conflictCount = 0;
	for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
		try {
			const result = await runSimulation(seed);
			passedCount += 1;
			tokenCount += result.tokenCount;
			conflictCount += result.conflictCount;
		} catch (error) {
			console.error(`Seed ${seed}: ${error}`);
			process.exitCode = 1;
		}
	}
	console.log(`${passedCount} of ${seedCount} seeds passed.`);
	console.log(`They ended with ${tokenCount} writes intact and ${conflictCount} open conflicts.`);
}

void simulateSeeds();
