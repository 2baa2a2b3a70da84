/** The app's private files. Every method rejects with `storageFull` or `storageFailed`. */
export interface Files {
	/** A blob is an encrypted file, named by the id of the record that owns it. */
	listBlobIds(): Promise<string[]>;
	/** Creates the blob if it does not exist. */
	appendToBlob(blobId: string, bytes: Uint8Array): Promise<void>;
	/** Returns fewer than `byteCount` bytes at the end of the blob. */
	readBlobRange(blobId: string, offset: number, byteCount: number): Promise<Uint8Array>;
	deleteBlob(blobId: string): Promise<void>;
	/** Deletes temporary plaintext, such as the document picker's copies, that is no longer in use. */
	deleteTemporaryFiles(): Promise<void>;
}
