import type { ReactNode } from "react";
import { AboutSection } from "@/components/about/about-section";
import { VoiceSettingsSection } from "@/components/dictation/voice-settings-section";
import { PurchaseBanner } from "@/components/purchase/purchase-banner";
import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { ResearchSettingsSection } from "@/components/web-search/research-settings-section";
import { AiSection } from "./ai-section";
import { AppearanceSection } from "./appearance-section";
import { VaultSection } from "./vault-section";

export function SettingsScreen(): ReactNode {
	return (
		<Screen isTab>
			<TabHeader title="Settings" />
			<ScrollArea>
				<PurchaseBanner />
				<AiSection />
				<ResearchSettingsSection />
				<VoiceSettingsSection />
				<VaultSection />
				<AppearanceSection />
				<AboutSection />
			</ScrollArea>
		</Screen>
	);
}
