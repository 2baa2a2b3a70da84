import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Glow } from "@/components/ui/glow";
import { Logo } from "@/components/ui/logo";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { passphraseSchema } from "@/src/vault/passphrase";

const formSchema = z
	.object({ passphrase: passphraseSchema, confirmation: z.string() })
	.refine((values) => values.passphrase === values.confirmation, {
		path: ["confirmation"],
		message: "The two entries do not match.",
	});

export function SetupScreen(): ReactNode {
	const session = useSession();
	const [hasStarted, setHasStarted] = useState(false);
	const form = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { passphrase: "", confirmation: "" },
	});
	const creation = useAction((passphrase: string) => session.createVault(passphrase));

	if (!hasStarted) {
		return (
			<Screen>
				<Glow opacity={1} height="58%" />
				<ScrollArea>
					<Logo size={64} />
					<Text variant="largeTitle">Carrel</Text>
				</ScrollArea>
				<ScreenFooter>
					<Button label="Create your vault" onPress={() => setHasStarted(true)} />
				</ScreenFooter>
			</Screen>
		);
	}
	return (
		<Screen>
			<ScrollArea>
				<Text variant="largeTitle">Choose a passphrase</Text>
				<FormField control={form.control} name="passphrase" label="Passphrase" isSecret />
				<FormField control={form.control} name="confirmation" label="Type it again" isSecret />
			</ScrollArea>
			<ScreenFooter>
				<Button
					label="Create vault"
					isPending={creation.isPending}
					onPress={form.handleSubmit(({ passphrase }) => creation.runAction(passphrase))}
				/>
			</ScreenFooter>
		</Screen>
	);
}
