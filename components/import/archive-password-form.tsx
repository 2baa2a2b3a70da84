import { zodResolver } from "@hookform/resolvers/zod";
import FileLock from "lucide-react-native/icons/file-lock";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { useAction } from "@/hooks/use-action";
import { useImportFlow } from "./import-flow-context";
import { READING_WEIGHT } from "./import-progress";
import { ProgressCard } from "./progress-card";
import { SummaryCard } from "./summary-card";

const HEADING = { icon: FileLock, title: "Password-protected archive" };

const formSchema = z.object({ password: z.string().min(1, "Enter the archive’s password.") });

export function ArchivePasswordForm({ archiveBytes }: { archiveBytes: Uint8Array }): ReactNode {
	const flow = useImportFlow();
	const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: "" } });
	const decryption = useAction(
		(password: string) => flow.decryptArchive(archiveBytes, password),
		"inline",
	);
	const submitForm = form.handleSubmit(({ password }) => decryption.runAction(password));

	return (
		<>
			<ScrollArea>
				{decryption.isPending ? (
					<ProgressCard
						{...HEADING}
						description="Opening on this device…"
						fraction={READING_WEIGHT}
					/>
				) : (
					<SummaryCard
						{...HEADING}
						description="Enter the password that was chosen when it was exported. It is not your passphrase."
					/>
				)}
				<FormField
					control={form.control}
					name="password"
					label="Archive password"
					isSecret
					autoFocus
					returnKeyType="go"
					errorMessage={decryption.errorMessage}
					onSubmitEditing={submitForm}
				/>
			</ScrollArea>
			<ScreenFooter>
				<Button label="Open archive" isPending={decryption.isPending} onPress={submitForm} />
			</ScreenFooter>
		</>
	);
}
