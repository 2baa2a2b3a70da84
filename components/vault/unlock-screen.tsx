import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { SecretField } from "@/components/ui/secret-field";
import { Text } from "@/components/ui/text";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";

export function UnlockScreen(): ReactNode {
	const session = useSession();
	const [passphrase, setPassphrase] = useState("");
	const unlock = useAction(() => session.unlockWithPassphrase(passphrase), "inline");
	return (
		<Screen>
			<ScrollArea>
				<Text variant="largeTitle">Welcome back</Text>
				<SecretField
					label="Passphrase"
					value={passphrase}
					onChangeText={setPassphrase}
					errorMessage={unlock.errorMessage}
				/>
				<Button label="Unlock" isPending={unlock.isPending} onPress={unlock.runAction} />
			</ScrollArea>
		</Screen>
	);
}
