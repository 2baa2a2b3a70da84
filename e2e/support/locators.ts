import type { Locator, Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string): Locator {
	return scope.getByRole("button", { name, exact: true });
}
