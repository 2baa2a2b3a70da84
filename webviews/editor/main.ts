import type { HostMessage } from "@/src/editor/protocol";
import { listenToHost } from "../bridge";
import { applyAppearance, runCommand } from "./commands";
import { createEditor } from "./create-editor";
import { postPageMessage } from "./post-page-message";
import { ReplicaClient } from "./replica-client";

const ACTIVITY_INTERVAL_MS = 1_000;

let client: ReplicaClient | undefined;
let lastActivityTime = 0;

function receiveMessage(message: HostMessage): void {
	switch (message.type) {
		case "setAppearance":
			applyAppearance(message.cssVariables);
			break;
		case "load":
			client?.editor.destroy();
			client = new ReplicaClient(createEditor(message.body, message.selection), message.revision);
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

function reportActivity({ timeStamp }: Event): void {
	if (timeStamp - lastActivityTime < ACTIVITY_INTERVAL_MS) return;
	lastActivityTime = timeStamp;
	postPageMessage({ type: "activity" });
}

/** The keyboard shrinks the page after the tap that placed the cursor. */
function keepCursorVisible(): void {
	if (client?.editor.isFocused) client.editor.commands.scrollIntoView();
}

listenToHost(receiveMessage);
window.addEventListener("resize", keepCursorVisible);
window.addEventListener("pointerdown", reportActivity, { passive: true });
window.addEventListener("scroll", reportActivity, { passive: true });
postPageMessage({ type: "ready" });
