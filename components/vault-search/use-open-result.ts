import { router } from "expo-router";
import { Keyboard } from "react-native";
import { useOpenProject } from "@/components/projects/use-open-project";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { openDocumentAtMatch } from "@/src/actions/vault-search";
import type { SearchItem } from "@/src/actions/vault-search-items";
import type { Passage } from "@/src/actions/vault-search-passages";
import { findMatches } from "@/src/documents/text-search";

/** Returns a function that opens `item`, at the match in `passage` if one is given. */
export function useOpenResult(
	{ kind, record: { id } }: SearchItem,
	query: string,
): (passage: Passage | undefined) => Promise<void> {
	const vault = useVault();
	const openProject = useOpenProject();
	return useAction(async (passage: Passage | undefined) => {
		Keyboard.dismiss();
		switch (kind) {
			case "project":
				return openProject(id);
			case "document":
				if (passage) await openDocumentAtMatch(vault, id, passage, query);
				return router.push(`/documents/${id}`);
			case "source":
				return router.push({
					pathname: "/sources/[sourceId]",
					params: { sourceId: id, ...(passage && getSegmentParams(passage, query)) },
				});
			case "entity":
				return router.push(`/entities/${id}`);
		}
	}).runAction;
}

function getSegmentParams({ text, segmentIndex }: Passage, query: string): Record<string, number> {
	const [match] = findMatches(text, query);
	if (!match || segmentIndex === undefined) return {};
	return { segmentIndex, offset: match.start, length: match.end - match.start };
}
