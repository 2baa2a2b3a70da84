import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { createBlankValues } from "@/src/entities/entity-form";
import { getEntityType } from "@/src/entities/entity-types";
import type { Failure } from "@/src/services/app-error";
import { EntityForm } from "./entity-form";

/** Loads the entity once, so that the form stays on screen while it saves or deletes the record. */
export function EntityScreen({ entityId }: { entityId: string }): ReactNode {
	const { store } = useVault();
	const { value, failure } = useAsyncValue(entityId, async () => {
		const entity = await store.loadRecord("entities", entityId);
		return { entity, project: await store.loadRecord("projects", entity.projectId) };
	});
	if (!value) return <PendingScreen failure={failure} />;
	return <EntityForm {...value} initialValues={value.entity} />;
}

export function NewEntityScreen({
	projectId,
	typeId,
}: {
	projectId: string;
	typeId: string;
}): ReactNode {
	const { record: project, failure } = useRecord("projects", projectId);
	if (!project) return <PendingScreen failure={failure} />;
	const initialValues = createBlankValues(getEntityType(project.register, typeId));
	return <EntityForm project={project} initialValues={initialValues} />;
}

function PendingScreen({ failure }: { failure: Failure | undefined }): ReactNode {
	return (
		<Screen>
			<ScreenHeader title="Entry" />
			<FallbackState errorTitle="This entry cannot be opened" failure={failure} />
		</Screen>
	);
}
