import type { SheetControlProps } from "@/components/ui/sheet";
import type { DocumentController } from "@/src/editor/document-controller";

export interface EditorSheetProps extends SheetControlProps {
	controller: DocumentController;
}
