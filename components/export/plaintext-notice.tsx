import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatCount } from "@/components/ui/format";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { FONTS } from "@/theme/typography";

interface PlaintextNoticeProps {
	/** It is `undefined` if the check failed. */
	protectedNames: readonly string[] | undefined;
	isChecking: boolean;
}

function describeCheck({ protectedNames, isChecking }: PlaintextNoticeProps): string {
	if (isChecking) return "Checking for protected names…";
	if (!protectedNames)
		return "Your protected names could not be checked, so read it before you share it.";
	if (protectedNames.length === 0) return "No protected names were found.";
	return `It mentions ${formatCount(protectedNames.length, "protected name")}:`;
}

export function PlaintextNotice(props: PlaintextNoticeProps): ReactNode {
	const { protectedNames = [] } = props;
	return (
		<Notice
			tone="warning"
			icon={LockOpen}
			title="This file is not encrypted"
			message={`Anyone who gets it can read it.\n${describeCheck(props)}`}
		>
			{protectedNames.length > 0 && (
				<Text variant="caption" style={styles.names}>
					{protectedNames.join(" · ")}
				</Text>
			)}
		</Notice>
	);
}

const styles = StyleSheet.create({
	names: { marginTop: 4, fontFamily: FONTS.semibold },
});
