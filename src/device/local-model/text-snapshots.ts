/**
 * Returns a listener for snapshots of the whole reply, which passes on only the new text. That is
 * empty while the model makes progress without visible output.
 */
export function createSnapshotListener(
	onTextDelta: (textDelta: string) => void,
): (snapshot: string) => void {
	let emittedLength = 0;
	return (snapshot) => {
		// A snapshot that ends inside a character has a placeholder, which the next one replaces.
		const textDelta = snapshot.slice(emittedLength).replace(/\uFFFD+$/, "");
		emittedLength += textDelta.length;
		onTextDelta(textDelta);
	};
}
