import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditorScreen } from "@/components/editor/editor-screen";

export default function EditorRoute(): ReactNode {
	const { documentId } = useLocalSearchParams<{ documentId: string }>();
	return <EditorScreen key={documentId} documentId={documentId} />;
}
