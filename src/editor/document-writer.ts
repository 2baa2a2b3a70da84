import { v4 as createId } from "uuid";
import type { Body } from "@/src/documents/body";
import type { Clock } from "@/src/services/clock";
import { type Change, updateRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { createBodyChanges } from "./document-storage";
import { createVersionChanges, loadVersionBody, type NewVersion } from "./versions";

export type VersionDescription = Pick<NewVersion, "kind" | "label">;

const EDIT_VERSION: VersionDescription = { kind: "edit", label: null };

export interface WriteOptions {
	/** Adds a Version of the written body. */
	readonly version?: VersionDescription;
	/** Committed in the same transaction. */
	readonly changes?: Change[];
	/** Uses `commitChangesWithRetry`, because the plaintext is about to be dropped. */
	readonly isLocking?: boolean;
}

/** Writes one document's body and Versions, and tracks what is already stored. Calls must not overlap. */
export class DocumentWriter {
	private queuedVersions: NewVersion[] = [];
	/** The newest Version, stored or queued, if its body is known. */
	private latestVersion?: { id: string; body: Body };
	/** The body of a new, empty document, which needs no Version. */
	private readonly blankBody?: Body;

	constructor(
		private readonly store: RecordStore,
		private readonly clock: Clock,
		private readonly document: DocumentRecord,
		private storedBody: Body,
	) {
		if (document.hasUnversionedEdits) return;
		if (document.currentVersionId)
			this.latestVersion = { id: document.currentVersionId, body: storedBody };
		else this.blankBody = storedBody;
	}

	/** Returns the id of a Version that equals `body`. The next write stores it if it is new. */
	ensureVersion(body: Body): string {
		if (this.latestVersion?.body.eq(body)) return this.latestVersion.id;
		const version = this.createVersion(body, EDIT_VERSION);
		this.queuedVersions.push(version);
		this.latestVersion = version;
		return version.id;
	}

	/** Like `ensureVersion`, but skips a document that was never edited. */
	preserveBody(body: Body): void {
		if (body !== this.blankBody) this.ensureVersion(body);
	}

	/** Like `preserveBody`, but does not rely on a stored Version that can no longer be read. */
	async preserveBodyForReplacement(body: Body): Promise<void> {
		if (this.latestVersion && this.queuedVersions.length === 0) {
			await loadVersionBody(this.store, this.latestVersion.id).catch(() => {
				this.latestVersion = undefined;
			});
		}
		this.preserveBody(body);
	}

	isBodyStored(body: Body): boolean {
		return body === this.storedBody;
	}

	/** Stores `body` and the queued Versions in one transaction. If it rejects, they stay queued. */
	async writeBody(body: Body, { version, changes = [], isLocking }: WriteOptions): Promise<void> {
		const newVersions = version
			? [...this.queuedVersions, this.createVersion(body, version)]
			: this.queuedVersions;
		const latestVersion = newVersions.at(-1) ?? this.latestVersion;
		const allChanges = [...changes];
		const document = await this.store.loadRecord("documents", this.document.id);
		const isBodyChanged = body !== this.storedBody;
		if (isBodyChanged) allChanges.push(...createBodyChanges(document, body, this.clock.getTime()));
		if (newVersions.length > 0)
			allChanges.push(...(await createVersionChanges(this.store, document, newVersions)));
		if (latestVersion && (isBodyChanged || newVersions.length > 0)) {
			allChanges.push(
				updateRecord("documents", document.id, {
					currentVersionId: latestVersion.id,
					hasUnversionedEdits: !latestVersion.body.eq(body),
				}),
			);
		}

		if (isLocking) await this.store.commitChangesWithRetry(allChanges);
		else await this.store.commitChanges(allChanges);

		this.storedBody = body;
		this.latestVersion = latestVersion;
		this.queuedVersions = [];
	}

	private createVersion(body: Body, description: VersionDescription): NewVersion {
		return { ...description, id: createId(), body, createdAt: this.clock.getTime() };
	}
}
