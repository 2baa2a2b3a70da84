import type { ReactNode } from "react";
import { formatCount } from "@/components/ui/format";
import { Notice } from "@/components/ui/notice";

export function OmissionNotice({ omittedCount }: { omittedCount: number }): ReactNode {
	if (omittedCount === 0) return null;
	return (
		<Notice
			tone="warning"
			title={`This backup leaves out ${formatCount(omittedCount, "item")}`}
			message="Anything that was damaged, still being recorded or still arriving by sync could not be copied. Keep your earlier backups."
		/>
	);
}
