import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/use-sheet";
import { type ErrorCode, type Failure, getFailureMessage } from "@/src/services/app-error";
import { LanguageList } from "./language-list";
import { MicrophoneDeniedNotice } from "./microphone-denied-notice";

const TITLES: Partial<Record<ErrorCode, string>> = {
	recordingInProgress: "The microphone is in use",
	speechInterrupted: "Your words are kept",
	speechLanguageNotInstalled: "Language not downloaded",
	speechLanguageUnsupported: "Language not available",
	speechSystemTooOld: "Not available on this device",
	speechUnavailable: "Not available on this device",
};

const LANGUAGE_ACTION_LABELS: Partial<Record<ErrorCode, string>> = {
	speechLanguageNotInstalled: "Download a language",
	speechLanguageUnsupported: "Choose a language",
};

interface SpeechFailureNoticeProps {
	failure: Failure;
	onLanguageSelected(): void;
}

export function SpeechFailureNotice({
	failure,
	onLanguageSelected,
}: SpeechFailureNoticeProps): ReactNode {
	const { isOpen, openSheet, closeSheet } = useSheet();
	const actionLabel = LANGUAGE_ACTION_LABELS[failure.code];
	if (failure.code === "microphoneDenied") return <MicrophoneDeniedNotice />;
	return (
		<Notice
			tone="warning"
			title={TITLES[failure.code] ?? "Carrel stopped listening"}
			message={getFailureMessage(failure)}
		>
			{actionLabel && (
				<ChipGroup>
					<Chip label={actionLabel} onPress={() => openSheet()} />
				</ChipGroup>
			)}
			<Sheet title="Speech language" isOpen={isOpen} onClose={closeSheet}>
				<LanguageList onSelected={onLanguageSelected} />
			</Sheet>
		</Notice>
	);
}
