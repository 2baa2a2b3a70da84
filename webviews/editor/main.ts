import type { HostMessage } from "@/src/editor/protocol";
import { listenToHost } from "../bridge";
import { applyAppearance, listenToActivity } from "../visible-page";
import { runCommand } from "./commands";
import { createEditor } from "./create-editor";
import { postPageMessage } from "./post-page-message";
import { ReplicaClient } from "./replica-client";

let client: ReplicaClient | undefined;
let isEditable = true;

function receiveMessage(message: HostMessage): void {
	switch (message.type) {
		case "setAppearance":
			applyAppearance(message.cssVariables);
			break;
		case "setEditable":
			isEditable = message.isEditable;
			client?.editor.setEditable(isEditable, false);
			break;
		case "load":
			client?.editor.destroy();
			client = new ReplicaClient(
				createEditor(message.body, message.selection, isEditable),
				message.revision,
			);
			break;
		case "confirmSteps":
			client?.confirmSteps(message.stepCount);
			break;
		case "applySteps":
			client?.applyHostSteps(message);
			break;
		case "drain":
			client?.drainSteps();
			break;
		case "runCommand":
			if (client) runCommand(client.editor, message.command);
			break;
	}
}

/** The keyboard shrinks the viewport after the tap that set the cursor. */
function keepCursorVisible(): void {
	if (client?.editor.isFocused) client.editor.commands.scrollIntoView();
}

listenToHost(receiveMessage);
window.addEventListener("resize", keepCursorVisible);
listenToActivity(() => postPageMessage({ type: "activity" }));
postPageMessage({ type: "ready" });
