import { useEffect, useEffectEvent } from "react";
import { useVault } from "@/contexts/vault-context";
import type { FormKey } from "@/src/session/form-drafts";

interface FormDraftOptions<Values> extends FormKey {
	/** Returns `undefined` if the form has no unsaved input. Never return a secret. */
	getUnsavedValues(): Values | undefined;
	restoreValues(values: Values): void;
}

/** Stores a form's unsaved input when the vault locks, and restores it when the form next mounts. */
export function useFormDraft<Values extends Record<string, unknown>>(
	options: FormDraftOptions<Values>,
): void {
	const { formDrafts } = useVault();
	const { ownerId, formName } = options;
	const getUnsavedValues = useEffectEvent(options.getUnsavedValues);
	const restoreValues = useEffectEvent(options.restoreValues);

	useEffect(() => {
		formDrafts.takeDraft({ ownerId, formName }).then(
			(values) => values && restoreValues(values as Values),
			// The form still works without its draft, which stays stored.
			() => undefined,
		);
		return formDrafts.registerForm({
			ownerId,
			formName,
			getUnsavedValues: () => getUnsavedValues(),
		});
	}, [formDrafts, ownerId, formName]);
}
