import type { PropsWithChildren, ReactNode } from "react";
import type { Failure } from "@/src/services/app-error";
import { ErrorState, LoadingState } from "./states";

interface LoadBoundaryProps extends PropsWithChildren {
	/** The result of `useRecords` or `usePagedRecords`. */
	list: { isLoading: boolean; failure: Failure | undefined; reloadRecords(): void };
	errorTitle: string;
}

/** Shows its children once `list` has loaded, and until then a spinner or the error with a retry. */
export function LoadBoundary({ list, errorTitle, children }: LoadBoundaryProps): ReactNode {
	if (list.isLoading) return <LoadingState />;
	if (!list.failure) return children;
	return <ErrorState title={errorTitle} failure={list.failure} onRetry={list.reloadRecords} />;
}
