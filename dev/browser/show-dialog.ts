/** Simulates system UI. Resolves with the pressed label, or "" if the dialog is closed otherwise. */
export async function showDialog(
	message: string,
	buttonLabels: string[],
	signal?: AbortSignal,
): Promise<string> {
	const dialog = document.createElement("dialog");
	dialog.style.cssText =
		"font: 16px system-ui; overflow-wrap: anywhere; border: 0; border-radius: 16px";
	dialog.append(Object.assign(document.createElement("p"), { textContent: message }));
	for (const label of buttonLabels) {
		const button = Object.assign(document.createElement("button"), {
			textContent: label,
			onclick: () => dialog.close(label),
		});
		button.style.cssText =
			"font: inherit; width: 100%; min-height: 44px; margin-top: 8px; border: 0; border-radius: 22px";
		dialog.append(button);
	}
	signal?.addEventListener("abort", () => dialog.close());
	document.body.append(dialog);
	dialog.showModal();
	await new Promise((resolve) => dialog.addEventListener("close", resolve));
	dialog.remove();
	return dialog.returnValue;
}
