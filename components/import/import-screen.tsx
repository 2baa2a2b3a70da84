import { router, useNavigation } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { ArchivePasswordForm } from "./archive-password-form";
import { DestinationForm } from "./destination-form";
import { useImportFlow } from "./import-flow-context";
import { ImportProgress } from "./import-progress";
import { ImportReport } from "./import-report";

export function ImportScreen({ initialProjectId }: { initialProjectId?: string }): ReactNode {
	const flow = useImportFlow();
	const state = useObservable(flow.state);
	const navigation = useNavigation();
	const { runAction: pickFile } = useAction(() => flow.pickFile());

	useEffect(
		() => navigation.addListener("beforeRemove", () => flow.resetFlow()),
		[navigation, flow],
	);

	function renderContent(): ReactNode {
		switch (state.status) {
			case "idle":
				return (
					<EmptyState
						icon={FileDown}
						title="Import a file"
						message="Word, Markdown, plain text or a Carrel archive. It is read on this device."
					>
						<Button label="Choose a file" onPress={pickFile} />
					</EmptyState>
				);
			case "reading":
				return <ImportProgress {...state} onCancel={router.back} />;
			case "encrypted":
				return <ArchivePasswordForm archiveBytes={state.archiveBytes} />;
			case "ready":
				return <DestinationForm draft={state.draft} initialProjectId={initialProjectId} />;
			case "suspended":
				return <LoadingState />;
			case "stored":
				return <ImportReport result={state.result} />;
			case "failed":
				return (
					<ErrorState title="Nothing was imported" failure={state.failure}>
						<Button label="Choose a file" onPress={pickFile} />
					</ErrorState>
				);
		}
	}

	return (
		<Screen>
			<ScreenHeader title="Import" />
			{renderContent()}
		</Screen>
	);
}
