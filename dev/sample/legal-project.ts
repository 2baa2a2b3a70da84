import { createProject } from "@/src/actions/projects";
import { createBodyFromText } from "@/src/documents/body";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

const MOTION_TEXT = `Ostrava Turbines agreed to deliver both turbines by 1 March. The first arrived eleven weeks late.
Harlow Mills clearly never waived the deadline, and everyone involved understood that time was of the essence.
Its operations director, Dana Okafor, objected on the day the date passed, and again a week later.`;

export async function addLegalProject(vault: UnlockedVault): Promise<void> {
	const project = await createProject(vault, {
		name: "Harlow v. Ostrava",
		register: "legal",
		privileged: true,
	});
	const controller = await vault.documents.openDocument(project.lastEditedDocumentId);
	await controller.applyChange((transform) =>
		transform.replaceWith(0, transform.doc.content.size, createBodyFromText(MOTION_TEXT).content),
	);
}
