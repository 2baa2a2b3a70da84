import { REGISTERS } from "@/src/entities/registers";
import { getButton, getEditor, getField } from "./app";
import { expect } from "./test";

/** Starts on the Projects tab and ends in the open editor. `register` is an id such as "legal". */
export async function createProject(page, { name, register = "legal", privileged = false }) {
	await getButton(page, "New project").click();
	await getField(page, "Project name").fill(name);
	await page.getByRole("radio", { name: REGISTERS[register].label }).click();
	await page.getByRole("switch", { name: "Privileged" }).setChecked(privileged);
	await getButton(page, "Create project").click();
	await expect(getEditor(page)).toBeVisible();
}
