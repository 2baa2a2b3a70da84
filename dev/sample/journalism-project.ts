import {
	createHeading,
	createList,
	createParagraph,
	createQuote,
	createTable,
} from "./sample-nodes";
import type { SampleProject } from "./sample-project";

export const JOURNALISM_PROJECT: SampleProject = {
	name: "Harbour contracts",
	register: "journalism",
	privileged: false,
	edits: [
		{
			title: "Main story",
			age: { days: 11, hours: 2 },
			snapshotLabel: "Sent to the desk",
			blocks: [
				createHeading(1, "Three contracts, one bidder"),
				createParagraph(
					"Port Selwyn’s harbour board gave three dredging contracts to the same firm in ten months. Each was priced just below the sum that would have forced an open tender.",
					"The board’s standing orders set the threshold at £250,000.",
				),
				createQuote("“We were told to split the job. Nobody wrote that down.”"),
			],
		},
		{
			title: "Right of reply",
			age: { days: 7 },
			blocks: [
				createHeading(1, "Questions for the board"),
				createList("orderedList", [
					"Who decided to let the work as three contracts?",
					"Was any firm other than Brackwater Marine asked for a price?",
					"Did any member declare an interest?",
				]),
			],
		},
		{
			title: "Main story",
			age: { days: 5 },
			blocks: [
				createHeading(2, "What the minutes show"),
				createTable([
					["Awarded", "Value"],
					["January", "£247,900"],
					["June", "£249,200"],
					["October", "£248,750"],
				]),
				"The board has been asked to comment, with a deadline of noon on Friday.",
			],
		},
	],
};
