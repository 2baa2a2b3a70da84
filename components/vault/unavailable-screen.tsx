import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ErrorState } from "@/components/ui/states";
import { useSession } from "@/contexts/session-context";
import { useSheet } from "@/hooks/use-sheet";
import type { Failure } from "@/src/services/app-error";
import { EraseSheet } from "./erase-sheet";

export function UnavailableScreen({ failure }: { failure: Failure }): ReactNode {
	const session = useSession();
	const eraseSheet = useSheet();
	return (
		<Screen>
			<ErrorState
				title="This vault cannot be opened"
				headingLevel={1}
				failure={failure}
				onRetry={() => session.startSession()}
			/>
			<ScreenFooter>
				<Button label="Erase and start over" variant="plain" onPress={eraseSheet.openSheet} />
			</ScreenFooter>
			<EraseSheet isOpen={eraseSheet.isOpen} onClose={eraseSheet.closeSheet} />
		</Screen>
	);
}
