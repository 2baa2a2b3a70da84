import type { HostMessage, PageMessage } from "@/src/editor/protocol";
import { listenToHost, postToHost } from "../bridge";
import { applyAppearance, runCommand } from "./commands";
import { createEditor } from "./create-editor";
import { ReplicaClient } from "./replica-client";

const ACTIVITY_INTERVAL_MS = 1_000;

let client: ReplicaClient | undefined;
let lastActivityTime = 0;

function receiveMessage(message: HostMessage): void {
	switch (message.type) {
		case "load":
			client?.editor.destroy();
			client = new ReplicaClient(createEditor(message.body, message.selection));
			break;
		case "confirmSteps":
			client?.confirmSteps();
			break;
		case "applySteps":
			client?.applyHostSteps(message.steps, message.cursorPosition);
			break;
		case "drain":
			client?.drainSteps();
			break;
		case "runCommand":
			if (message.command.type === "setAppearance") applyAppearance(message.command.cssVariables);
			else if (client) runCommand(client.editor, message.command);
			break;
	}
}

function reportActivity({ timeStamp }: Event): void {
	if (timeStamp - lastActivityTime < ACTIVITY_INTERVAL_MS) return;
	lastActivityTime = timeStamp;
	postToHost({ type: "activity" } satisfies PageMessage);
}

listenToHost(receiveMessage);
window.addEventListener("pointerdown", reportActivity, { passive: true });
window.addEventListener("scroll", reportActivity, { passive: true });
postToHost({ type: "ready" } satisfies PageMessage);
