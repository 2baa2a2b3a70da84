import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/components/ui/format";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import type { VerificationReport } from "@/src/ai/verification/verify-checks";

/** Reports the sources that were not searched, which could hold what was not found. */
export function CoverageBanners({ report }: { report: VerificationReport }): ReactNode {
	return (
		<>
			<UnreadableBanner count={report.unreadableCount} />
			{report.emptyCount > 0 && (
				<Banner
					tone="info"
					icon={Info}
					message={`${formatCount(report.emptyCount, "source has", "sources have")} no text to search yet.`}
				/>
			)}
		</>
	);
}
