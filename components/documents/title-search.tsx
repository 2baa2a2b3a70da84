import type { ReactNode } from "react";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";

interface TitleSearchFieldProps {
	value: string;
	onChangeText(text: string): void;
}

export function TitleSearchField(props: TitleSearchFieldProps): ReactNode {
	return <SearchField label="Find a document" placeholder="Find by title" {...props} />;
}

export function NoTitleMatches(): ReactNode {
	return (
		<Text variant="callout" color="textSecondary" isCentered>
			No document has that in its title.
		</Text>
	);
}
