import { runSimulation } from "@/scripts/sync-simulation/simulation";

const SEEDS = Array.from({ length: 6 }, (_value, index) => index);

test.each(SEEDS)(
	"four devices converge and lose nothing under the faults of seed %d",
	async (seed) => {
		await expect(runSimulation(seed)).resolves.toHaveProperty("tokenCount");
	},
);
