import { type ReactNode, useEffect, useEffectEvent } from "react";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useSession } from "@/contexts/session-context";
import { useVault } from "@/contexts/vault-context";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useSheet } from "@/hooks/use-sheet";
import { type DictationDraft, prepareDictation, saveDictationDraft } from "@/src/actions/dictation";
import type { FormKey } from "@/src/session/form-drafts";
import { Dictation } from "@/src/speech/dictation/dictation";
import { DictationPanel } from "./dictation-panel";

interface DictationSheetProps<Target> extends SheetControlProps {
	draftKey: FormKey;
	/** The project whose entity names are the recognition hints. */
	projectId: string | undefined;
	/** Identifies the selection that the text will replace. It is stored with the draft. */
	getTarget(): Target | undefined;
	restoreTarget(target: Target | undefined): void;
	/** The sheet closes when this resolves, and keeps the text if it rejects. */
	onInsert(text: string): Promise<void>;
}

/** Starts listening when opened. After a lock it opens by itself, paused, with the text it held. */
export function DictationSheet<Target>({
	isOpen,
	onClose,
	draftKey,
	projectId,
	getTarget,
	restoreTarget,
	onInsert,
}: DictationSheetProps<Target>): ReactNode {
	const session = useSession();
	const vault = useVault();
	const { isAppActive } = vault.services;
	const panel = useSheet<Dictation>();
	const activeDictation = panel.isOpen ? panel.value : undefined;

	function openPanel(initialText: string): Dictation {
		const dictation = new Dictation({
			services: vault.services,
			initialText,
			loadRecognitionOptions: () => prepareDictation(vault, projectId),
			onSpeech: () => session.recordActivity(),
		});
		panel.openSheet(dictation);
		return dictation;
	}

	function closePanel(): void {
		// A draft that cannot be deleted is only offered again.
		void vault.formDrafts.takeDraft(draftKey).catch(() => undefined);
		panel.closeSheet();
		onClose();
	}

	function getDraft(): DictationDraft<Target> | undefined {
		const text = activeDictation?.transcript.getText();
		return text ? { text, target: getTarget() } : undefined;
	}

	const startDictation = useEffectEvent(() => openPanel("").startListening());
	const saveDraft = useEffectEvent(() => {
		const draft = getDraft();
		// If this fails, the text is still in the panel and a lock stores it.
		if (draft) void saveDictationDraft(vault, draftKey, draft).catch(() => undefined);
	});

	useFormDraft({
		...draftKey,
		getUnsavedValues: getDraft,
		restoreValues: ({ text, target }) => {
			restoreTarget(target);
			openPanel(text);
		},
	});

	useEffect(() => {
		if (isOpen) startDictation();
	}, [isOpen]);

	useEffect(() => {
		if (!activeDictation) return;
		const pauseDictation = (): void => void activeDictation.pauseListening();
		const unsubscribeFromLock = session.state.subscribe(pauseDictation);
		const unsubscribeFromAppState = isAppActive.subscribe(() => {
			if (isAppActive.getValue()) return;
			// While it is starting, the app is inactive only because of the permission prompt.
			if (activeDictation.state.getValue().status === "listening") pauseDictation();
			saveDraft();
		});
		return () => {
			unsubscribeFromLock();
			unsubscribeFromAppState();
			pauseDictation();
		};
	}, [activeDictation, isAppActive, session]);

	if (!panel.value) return null;
	return (
		<DictationPanel
			dictation={panel.value}
			isOpen={panel.isOpen}
			onClose={closePanel}
			onInsert={onInsert}
		/>
	);
}
