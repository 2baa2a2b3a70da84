import { v4 as createId } from "uuid";
import type { Unsubscribe } from "@/src/services/observable";
import { deleteRecord, insertRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";

export interface FormKey {
	/** The record whose deletion also deletes the draft, or `ROOT_ID`. */
	readonly ownerId: string;
	readonly formName: string;
}

type FormValues = Record<string, unknown>;

interface OpenForm extends FormKey {
	/** Returns `undefined` if the form has no unsaved input. */
	getUnsavedValues(): FormValues | undefined;
}

/** Keeps the unsaved input of open forms across a lock. */
export class FormDrafts {
	private readonly openForms = new Set<OpenForm>();

	constructor(private readonly store: RecordStore) {}

	registerForm(form: OpenForm): Unsubscribe {
		this.openForms.add(form);
		return () => void this.openForms.delete(form);
	}

	/** Stores each draft separately, so that one whose owner was deleted does not block the others. */
	async saveDrafts(): Promise<void> {
		const commits = [...this.openForms].map(async ({ ownerId, formName, getUnsavedValues }) => {
			const values = getUnsavedValues();
			if (!values) return;
			await this.store.commitChangesWithRetry([
				insertRecord("formDrafts", { id: createId(), ownerId, formName, values }),
			]);
		});
		await Promise.allSettled(commits);
	}

	/** Returns the newest stored draft of a form and deletes its drafts. */
	async takeDraft({ ownerId, formName }: FormKey): Promise<FormValues | undefined> {
		const { records } = await this.store.loadRecords("formDrafts", ownerId);
		const drafts = records.filter((draft) => draft.formName === formName);
		if (drafts.length === 0) return undefined;
		await this.store.commitChangesWithRetry(drafts.map(({ id }) => deleteRecord(id)));
		return drafts.at(-1)?.values;
	}
}
