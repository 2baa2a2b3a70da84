import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { LoadingState } from "@/components/ui/states";
import { SummaryCard } from "./summary-card";

interface ImportProgressProps {
	fileName: string;
	readFraction: number;
	onCancel(): void;
}

export function ImportProgress({
	fileName,
	readFraction,
	onCancel,
}: ImportProgressProps): ReactNode {
	const isConverting = readFraction >= 1;
	return (
		<>
			<ScrollArea>
				<SummaryCard
					icon={FileText}
					tone="accent"
					title={fileName}
					description={`${isConverting ? "Converting" : "Reading"} on this device…`}
				>
					{!isConverting && <ProgressBar label="Reading the file" fraction={readFraction} />}
				</SummaryCard>
				{isConverting && <LoadingState />}
			</ScrollArea>
			<ScreenFooter>
				<Button label="Cancel" variant="secondary" onPress={onCancel} />
			</ScreenFooter>
		</>
	);
}
