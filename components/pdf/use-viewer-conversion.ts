import { useEffect, useState } from "react";
import { useServices } from "@/contexts/services-context";
import { type ByteSource, Conversion, parsePageData } from "@/src/converter/conversion";
import { type ViewerArgs, type ViewerState, viewerStateSchema } from "@/src/research/pdf-protocol";
import { type Failure, toFailure } from "@/src/services/app-error";
import { loadConverterPage } from "@/webviews/generated/converter-pages";

/** A change to any of these, including the identity of `input`, opens the document again. */
export interface PdfViewerProps {
	input: ByteSource;
	password?: string;
	initialPageIndex?: number;
}

interface ViewerConversion {
	readonly page?: { readonly conversion: Conversion; readonly html: string };
	/** Undefined until the first page is drawn. */
	readonly viewerState?: ViewerState;
	readonly failure?: Failure;
}

/** Runs the viewer as a conversion that lasts until the component unmounts. */
export function useViewerConversion({
	input,
	password,
	initialPageIndex = 0,
}: PdfViewerProps): ViewerConversion {
	const services = useServices();
	const [state, setState] = useState<ViewerConversion>({});

	useEffect(() => {
		const controller = new AbortController();
		function updateState(change: ViewerConversion): void {
			if (!controller.signal.aborted) setState((previous) => ({ ...previous, ...change }));
		}
		const conversion = new Conversion(services, {
			pageName: "pdf",
			args: { operation: "view", password, initialPageIndex } satisfies ViewerArgs,
			input,
			signal: controller.signal,
			onEvent: (event) =>
				updateState({ viewerState: parsePageData(() => viewerStateSchema.parse(event)) }),
		});
		conversion.outcome.catch((error) => updateState({ failure: toFailure(error) }));
		loadConverterPage(conversion.request.pageName).then(
			(html) => updateState({ page: { conversion, html } }),
			(error) => conversion.failConversion(error),
		);
		return () => {
			controller.abort();
			setState({});
		};
	}, [services, input, password, initialPageIndex]);

	return state;
}
