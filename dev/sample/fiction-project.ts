import { createHeading, createList, createQuote } from "./sample-nodes";
import type { SampleProject } from "./sample-project";

export const FICTION_PROJECT: SampleProject = {
	name: "The Salt Year",
	register: "fiction",
	privileged: false,
	edits: [
		{
			title: "Outline",
			age: { days: 30 },
			blocks: [
				createHeading(1, "Outline"),
				createList("bulletList", [
					"Spring: Inês comes home to sell the salt pans.",
					"Summer: the ledger shows a buyer who was never paid.",
					"Autumn: the sea wall fails on the night of the last harvest.",
				]),
			],
		},
		{
			title: "Chapter one",
			age: { days: 21, hours: 3 },
			snapshotLabel: "First opening",
			blocks: [
				createHeading(1, "One"),
				"The year her father died, the sea came in white. It lay down in the pans as it always had, and by June there was nobody to tell it when to leave.",
				"Inês arrived on the last bus with one bag and a buyer’s card in her pocket. She meant to stay until Thursday.",
			],
		},
		{
			title: "Chapter two",
			age: { days: 16 },
			blocks: [
				createHeading(1, "Two"),
				"Old Baltasar was already on the wall when she woke, raking as if someone were still paying him. He did not look up. “You are standing on the sluice,” he said.",
			],
		},
		{
			title: "Chapter one",
			age: { days: 12 },
			blocks: [
				"The key was under the same stone. On the kitchen table the ledger lay open, and the last line was in pencil.",
				createQuote("Wind from the east. Do not sell."),
			],
		},
	],
};
