import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";

export function NotFoundScreen(): ReactNode {
	return (
		<Screen>
			<EmptyState
				icon={Compass}
				title="Nothing here"
				headingLevel={1}
				message="That link does not lead anywhere in Carrel."
			>
				<Button label="Go to Projects" onPress={() => router.dismissTo("/")} />
			</EmptyState>
		</Screen>
	);
}
