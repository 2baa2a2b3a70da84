import { createVault, getButton, getEditor } from "./support/app";
import { createProject } from "./support/projects";
import { expect, test } from "./support/test";

test("acceptance 1: a new privileged project is listed and opens a blank document", async ({
	page,
}) => {
	await createVault(page);

	await createProject(page, { name: "Case A", register: "legal", privileged: true });

	await expect(getEditor(page)).toHaveText("");
	await getButton(page, "Back").click();
	await expect(page.getByRole("button", { name: "Case A" })).toContainText(
		/Legal · 1 document.*Privileged/,
	);
});
