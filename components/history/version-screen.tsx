import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { Chip, FilterBar } from "@/components/ui/chip";
import { formatCount, formatDayAndTime } from "@/components/ui/format";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { isCurrentVersion } from "@/src/actions/versions";
import type { Body } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { Version } from "@/src/stores/schemas/version";
import { ComparisonList } from "./comparison-list";
import { FormattedBody } from "./formatted-body";
import { RestoreSheet } from "./restore-sheet";
import { getVersionTitle } from "./version-kinds";

export function VersionScreen({ versionId }: { versionId: string }): ReactNode {
	const { services, store } = useVault();
	const { value, failure, reloadValue } = useAsyncValue(versionId, async () => ({
		version: await store.loadRecord("versions", versionId),
		body: await loadVersionBody(store, versionId, createTimeSlicer(services.clock)),
	}));

	if (value) return <LoadedVersion {...value} />;
	return (
		<Screen>
			<ScreenHeader title="Version" />
			<FallbackState
				errorTitle="This version cannot be opened"
				failure={failure}
				onRetry={reloadValue}
			/>
		</Screen>
	);
}

function LoadedVersion({ version, body }: { version: Version; body: Body }): ReactNode {
	const { clock } = useVault().services;
	const { record: document } = useRecord("documents", version.documentId);
	const [isComparing, setIsComparing] = useState(false);
	const restoreSheet = useSheet();
	const isCurrent = isCurrentVersion(document, version.id);
	const time = formatDayAndTime(version.createdAt, clock.getTime());

	return (
		<Screen>
			<ScreenHeader
				title={getVersionTitle(version)}
				subtitle={`${time} · ${formatCount(version.wordCount, "word")}`}
			/>
			<FilterBar label="View">
				<Chip
					label="This version"
					isSelected={!isComparing}
					onPress={() => setIsComparing(false)}
				/>
				<Chip label="Changes since" isSelected={isComparing} onPress={() => setIsComparing(true)} />
			</FilterBar>
			{isComparing ? (
				<ComparisonList documentId={version.documentId} body={body} />
			) : (
				<FormattedBody body={body} />
			)}
			<ScreenFooter hint={isCurrent ? "This is your page as it is now." : undefined}>
				<Button
					label="Restore this version"
					icon={RotateCcw}
					isDisabled={isCurrent}
					onPress={restoreSheet.openSheet}
				/>
			</ScreenFooter>
			<RestoreSheet
				version={version}
				isOpen={restoreSheet.isOpen}
				onClose={restoreSheet.closeSheet}
			/>
		</Screen>
	);
}
