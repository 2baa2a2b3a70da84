import { useEffect } from "react";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import type { ModelStatus } from "@/src/ai/local/model-catalog";

/** Returns `undefined` while the stored model is first read. */
export function useModelStatus(): ModelStatus | undefined {
	const { catalog } = useVault().localModel;
	useEffect(() => void catalog.loadStatus(), [catalog]);
	return useObservable(catalog.status);
}
