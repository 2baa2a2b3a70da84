import type { Stack } from "expo-router";
import type { ComponentProps } from "react";

export type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>["layout"]>>[0];
export type StackRoute = StackLayoutProps["state"]["routes"][number];

export const EDITOR_ROUTE_NAME = "documents/[documentId]/index";

/** Returns undefined unless `route` is the editor's. */
export function getEditedDocumentId(route: StackRoute | undefined): string | undefined {
	if (route?.name !== EDITOR_ROUTE_NAME || !route.params) return undefined;
	return "documentId" in route.params ? String(route.params.documentId) : undefined;
}

/** Leaves the tabs and the document's editor in the stack, in one action that a form can prevent. */
export function resetToEditor({ state, navigation }: StackLayoutProps, documentId: string): void {
	const editorRoute = state.routes.find((route) => getEditedDocumentId(route) === documentId) ?? {
		name: EDITOR_ROUTE_NAME,
		params: { documentId },
	};
	navigation.dispatch({
		type: "RESET",
		payload: { index: 1, routes: [state.routes[0], editorRoute] },
	});
}
