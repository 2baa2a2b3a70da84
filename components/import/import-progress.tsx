import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { ProgressCard } from "./progress-card";

/** The part of the bar that reading fills. The rest is for conversion or decryption. */
export const READING_WEIGHT = 0.5;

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
	return (
		<>
			<ScrollArea>
				<ProgressCard
					icon={FileText}
					title={fileName}
					description={`${readFraction < 1 ? "Reading" : "Converting"} on this device…`}
					fraction={Math.min(readFraction, 1) * READING_WEIGHT}
				/>
			</ScrollArea>
			<ScreenFooter>
				<Button label="Cancel" variant="secondary" onPress={onCancel} />
			</ScreenFooter>
		</>
	);
}
