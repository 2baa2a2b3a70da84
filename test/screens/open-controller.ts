import { DocumentRegistry } from "@/src/editor/document-registry";
import { addTestCleanup } from "../support/test-cleanup";

/** Returns a function that resolves to the controller that the rendered app opened last. */
export function trackOpenController() {
	const openDocument = jest.spyOn(DocumentRegistry.prototype, "openDocument");
	addTestCleanup(() => openDocument.mockRestore());
	return () => openDocument.mock.results.at(-1).value;
}
