import {
	createHeading,
	createList,
	createParagraph,
	createQuote,
	createTable,
} from "./sample-nodes";
import type { SampleProject } from "./sample-project";

export const CLINICAL_PROJECT: SampleProject = {
	name: "Assessment reports",
	register: "clinical",
	privileged: true,
	keepResearchLocal: true,
	edits: [
		{
			title: "Initial assessment",
			age: { days: 9, hours: 1 },
			snapshotLabel: "After first appointment",
			blocks: [
				createHeading(1, "Initial assessment"),
				createHeading(2, "Reason for referral"),
				"Renée Calloway, 41, was referred by her GP after four months of broken sleep and low mood, which began when she returned to night shifts.",
				createQuote(
					"“I am tired all day, and then I lie down and my head starts the shift again.”",
				),
			],
		},
		{
			title: "Letter to GP",
			age: { days: 8 },
			blocks: [
				"Dear Dr Anand,",
				"Thank you for referring Ms Calloway. We have agreed on six weekly appointments, starting with her sleep. I have no concerns about risk at present, and will write again at review.",
			],
		},
		{
			title: "Initial assessment",
			age: { days: 1 },
			blocks: [
				createHeading(2, "Measures"),
				createTable([
					["Measure", "Week 1", "Week 2"],
					["PHQ-9", "13", "11"],
					["GAD-7", "9", "8"],
				]),
				createParagraph(
					"Her diary shows about five hours of sleep a night.",
					"Self-reported over seven nights, two of them after a shift.",
				),
				createHeading(2, "Plan"),
				createList("bulletList", [
					"Keep one rising time on days off.",
					"Continue the sleep diary.",
					"Repeat both measures in week six.",
				]),
			],
		},
	],
};
