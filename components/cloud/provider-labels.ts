import type { LucideIcon } from "lucide-react-native";
import Asterisk from "lucide-react-native/icons/asterisk";
import Hexagon from "lucide-react-native/icons/hexagon";
import Server from "lucide-react-native/icons/server";
import type { ProviderId } from "@/src/services/keychain";

interface ProviderLabel {
	readonly icon: LucideIcon;
	readonly summary: string;
	readonly guidance: string;
}

export const PROVIDER_LABELS: Record<ProviderId, ProviderLabel> = {
	openai: {
		icon: Hexagon,
		summary: "GPT models, with your key",
		guidance: "Carrel uses an API key from your OpenAI account. OpenAI bills you for what you use.",
	},
	anthropic: {
		icon: Asterisk,
		summary: "Claude models, with your key",
		guidance:
			"Carrel uses an API key from your Anthropic account. Anthropic bills you for what you use.",
	},
	ollama: {
		icon: Server,
		summary: "A server that you run",
		guidance:
			"Ollama counts as cloud even on your own network, because it can pass a request on to its online service.",
	},
};
