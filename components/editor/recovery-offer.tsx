import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { formatCount, formatDayAndTime } from "@/components/ui/format";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { findRecoverableVersion, recoverDocument } from "@/src/actions/document-recovery";

/** Offers the newest readable Version of a document whose body is unreadable. */
export function RecoveryOffer({ documentId }: { documentId: string }): ReactNode {
	const vault = useVault();
	const { value: recoverable, isLoading } = useAsyncValue(documentId, () =>
		findRecoverableVersion(vault, documentId),
	);
	const recovery = useAction(async () => {
		if (recoverable) router.replace(`/documents/${await recoverDocument(vault, recoverable)}`);
	});

	if (isLoading) return null;
	if (!recoverable) {
		return (
			<Text variant="caption" color="textSecondary" isCentered>
				No earlier version can be recovered.
			</Text>
		);
	}
	const { createdAt, wordCount } = recoverable.version;
	const time = formatDayAndTime(createdAt, vault.services.clock.getTime());
	return (
		<>
			<Text variant="caption" color="textSecondary" isCentered style={styles.details}>
				{`Newest readable version\n${time} · ${formatCount(wordCount, "word")}`}
			</Text>
			<Button
				label="Recover as a new document"
				isPending={recovery.isPending}
				onPress={recovery.runAction}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	details: { marginBottom: 6 },
});
