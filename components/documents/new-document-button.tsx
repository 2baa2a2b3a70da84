import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/hooks/use-sheet";
import { type NewDocumentProps, NewDocumentSheet } from "./new-document-sheet";

export function NewDocumentButton(props: NewDocumentProps): ReactNode {
	const sheet = useSheet();
	return (
		<>
			<Button label="New document" icon={Plus} onPress={sheet.openSheet} />
			<NewDocumentSheet {...props} isOpen={sheet.isOpen} onClose={sheet.closeSheet} />
		</>
	);
}
