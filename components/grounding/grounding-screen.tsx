import Cloud from "lucide-react-native/icons/cloud";
import Library from "lucide-react-native/icons/library";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { getEntityIcon } from "@/components/entities/entity-icons";
import { openTab } from "@/components/navigation/tabs";
import { describeSource, SOURCE_ICONS } from "@/components/sources/source-labels";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { GroupedList } from "@/components/ui/grouped-list";
import { ScreenHeader } from "@/components/ui/headers";
import { SwitchRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { EmptyState, FallbackState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useIsNarrow } from "@/hooks/use-text-space";
import { updateGroundingSelection } from "@/src/actions/grounding";
import type { GroundingScope, ResolvedSelection } from "@/src/ai/grounding/selection";
import { useGroundingSelection } from "./use-grounding-selection";

/** Chooses the sources and entities that a model may read for a document or the conversation. */
export function GroundingScreen({ scope }: { scope: GroundingScope }): ReactNode {
	const { value: selection, failure, reloadValue } = useGroundingSelection(scope);
	const ownerLabel = scope.ownerId === scope.projectId ? "your questions" : "this document";
	return (
		<Screen>
			<ScreenHeader title="Sources and entries" subtitle={`For ${ownerLabel}`} />
			{selection ? (
				<SelectionList scope={scope} selection={selection} />
			) : (
				<FallbackState
					errorTitle="This list could not be loaded"
					failure={failure}
					onRetry={reloadValue}
				/>
			)}
		</Screen>
	);
}

function SelectionList({
	scope,
	selection,
}: {
	scope: GroundingScope;
	selection: ResolvedSelection;
}): ReactNode {
	const vault = useVault();
	const isNarrow = useIsNarrow();
	const { sources, entities, sourceIds, entityIds, areSourcesKeptLocal, unreadableCount } =
		selection;
	const { runAction: updateItems } = useAction((itemIds: string[], isSelected: boolean) =>
		updateGroundingSelection(vault, scope, itemIds, isSelected),
	);
	const allIds = [...sources, ...entities].map(({ id }) => id);
	const selectableIds = areSourcesKeptLocal ? entities.map(({ id }) => id) : allIds;

	if (allIds.length + unreadableCount === 0) {
		return (
			<EmptyState
				icon={Library}
				title="Nothing to draw on yet"
				message="Add sources in Research and entries in Knowledge, then choose here which ones the model may read."
			>
				<Button label="Go to Research" onPress={() => openTab("/research")} />
			</EmptyState>
		);
	}
	const sourceRows = sources.map((source) => (
		<SwitchRow
			key={source.id}
			icon={isNarrow ? undefined : SOURCE_ICONS[source.kind]}
			title={source.title}
			description={describeSource(source)}
			isOn={sourceIds.includes(source.id)}
			isDisabled={areSourcesKeptLocal}
			onChange={(isOn) => updateItems([source.id], isOn)}
		/>
	));
	const entityRows = entities.map((entity) => (
		<SwitchRow
			key={entity.id}
			icon={isNarrow ? undefined : getEntityIcon(entity)}
			title={entity.name}
			description={entity.protected ? "Protected" : undefined}
			isOn={entityIds.includes(entity.id)}
			onChange={(isOn) => updateItems([entity.id], isOn)}
		/>
	));
	return (
		<GroupedList
			groups={[
				{ label: "Sources", rows: sourceRows },
				{ label: "Entries", rows: entityRows },
			]}
			header={
				<>
					<UnreadableBanner count={unreadableCount} />
					{scope.isRemote && (
						<Banner
							tone="warning"
							icon={Cloud}
							message="This choice is for models off this device. You review every word before it leaves."
						/>
					)}
					{areSourcesKeptLocal && (
						<Banner
							tone="success"
							icon={ShieldCheck}
							message="“Keep research on this device” is on, so sources are left out."
						/>
					)}
					<ChipGroup>
						<Chip label="Use all" onPress={() => updateItems(selectableIds, true)} />
						<Chip label="Use none" onPress={() => updateItems(allIds, false)} />
					</ChipGroup>
				</>
			}
			footnote={`The model reads only the most relevant passages and entries. Anything you add later starts switched ${selection.isSelectedByDefault ? "on" : "off"}.`}
		/>
	);
}
