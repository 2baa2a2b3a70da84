import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NewDocumentSheet } from "@/components/documents/new-document-sheet";
import { useSession } from "@/contexts/session-context";
import { useShortcuts } from "@/contexts/shortcut-context";
import { useActiveProjectId } from "@/hooks/use-active-project";
import { useStoreSnapshot } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { SIDEBAR_WIDTH } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { SidebarItem } from "./sidebar-item";
import { SidebarList } from "./sidebar-list";
import { SidebarTabs } from "./sidebar-tabs";
import { openTab } from "./tabs";

interface SidebarProps {
	/** A hidden sidebar keeps its shortcuts and its open sheet. */
	isVisible: boolean;
	/** The document in the main pane. */
	documentId: string | undefined;
	onOpenDocument(documentId: string): void;
}

export function Sidebar({ isVisible, documentId, onOpenDocument }: SidebarProps): ReactNode {
	const styles = useStyles();
	const session = useSession();
	const { top, bottom, left } = useSafeAreaInsets();
	const projectId = useSidebarProjectId(documentId);
	const newDocumentSheet = useSheet<string>();

	function createDocument(): void {
		if (projectId) newDocumentSheet.openSheet(projectId);
	}

	function openConversation(): void {
		if (projectId) router.navigate(`/projects/${projectId}/conversation`);
	}

	useShortcuts({
		openProjects: () => openTab("/"),
		openResearch: () => openTab("/research"),
		openKnowledge: () => openTab("/knowledge"),
		openSettings: () => openTab("/settings"),
		createDocument,
		openConversation,
	});

	return (
		<>
			{isVisible && (
				<View
					role="navigation"
					aria-label="Sidebar"
					style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
				>
					<View style={styles.content}>
						{projectId ? (
							<SidebarList
								projectId={projectId}
								documentId={documentId}
								onOpenDocument={onOpenDocument}
								onCreateDocument={createDocument}
								onOpenConversation={openConversation}
							/>
						) : (
							<ScrollView>
								<SidebarTabs />
							</ScrollView>
						)}
						<SidebarItem label="Lock now" icon={Lock} onPress={() => session.lockVault()} />
					</View>
				</View>
			)}
			{newDocumentSheet.value !== undefined && (
				<NewDocumentSheet
					isOpen={newDocumentSheet.isOpen}
					onClose={newDocumentSheet.closeSheet}
					projectId={newDocumentSheet.value}
					onCreated={onOpenDocument}
				/>
			)}
		</>
	);
}

/** Prefers the open document's project, since a search can open a document of any project. */
function useSidebarProjectId(documentId: string | undefined): string | undefined {
	const activeProjectId = useActiveProjectId();
	const projectId = useStoreSnapshot(
		"documents",
		(store) => documentId && store.getRecord("documents", documentId)?.projectId,
	);
	return projectId ?? activeProjectId;
}

const useStyles = createStylesHook((colors) => ({
	sidebar: { backgroundColor: colors.surface },
	content: { flex: 1, width: SIDEBAR_WIDTH, paddingHorizontal: 12, paddingBottom: 12 },
}));
