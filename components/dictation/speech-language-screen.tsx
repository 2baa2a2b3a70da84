import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { LanguageList } from "./language-list";

export function SpeechLanguageScreen(): ReactNode {
	return (
		<Screen>
			<ScreenHeader title="Speech language" />
			<ScrollArea>
				<LanguageList />
			</ScrollArea>
		</Screen>
	);
}
