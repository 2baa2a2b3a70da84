import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/navigation/not-found-screen";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import licenses from "./generated/licenses.json";

export function LicenseScreen({ licenseId }: { licenseId: string }): ReactNode {
	const entry = licenses.find(({ id }) => id === licenseId);
	if (!entry) return <NotFoundScreen />;
	const { name, version, license, text } = entry;
	return (
		<Screen>
			<ScreenHeader title={name} subtitle={`${version} · ${license}`} />
			<ScrollArea>
				<Text variant="callout">
					{text || `Licence: ${license}. This package comes without a licence file.`}
				</Text>
			</ScrollArea>
		</Screen>
	);
}
