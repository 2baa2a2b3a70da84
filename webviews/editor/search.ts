import { closeHistory } from "@tiptap/pm/history";
import type { Command, EditorState } from "@tiptap/pm/state";
import type { EditorView } from "@tiptap/pm/view";
import {
	findNext,
	findPrev,
	getMatchHighlights,
	replaceAll,
	replaceNext,
	setSearchState,
} from "prosemirror-search";
import type { SearchActionName, SearchOptions, ToolbarState } from "@/src/editor/protocol";
import { BodySearchQuery } from "./body-search-query";
import { revealRange, scrollToSelection } from "./selection";

const SEARCH_COMMANDS: Record<SearchActionName, Command> = {
	findNext,
	findPrevious: findPrev,
	replaceMatch: replaceNext,
	replaceAll,
};

/** Highlights every match and selects the first one from the start of the selection. */
export function setSearch(view: EditorView, options: SearchOptions): void {
	const query = new BodySearchQuery(options);
	view.dispatch(setSearchState(view.state.tr, query));
	if (!query.valid) return;
	const { state } = view;
	const { from } = state.selection;
	revealRange(view, query.findNext(state, from) ?? query.findNext(state) ?? { from, to: from });
}

export function runSearchAction(view: EditorView, name: SearchActionName): void {
	SEARCH_COMMANDS[name](view.state, (transaction) => view.dispatch(closeHistory(transaction)));
	scrollToSelection(view);
}

export function getSearchProgress(
	state: EditorState,
): Pick<ToolbarState, "matchCount" | "matchNumber"> {
	const { from, to } = state.selection;
	const matches = getMatchHighlights(state).find();
	const matchIndex = matches.findIndex((match) => match.from === from && match.to === to);
	return { matchCount: matches.length, matchNumber: matchIndex + 1 };
}
