import { useEffect, useState } from "react";
import type { z } from "zod";
import { useServices } from "@/contexts/services-context";

/**
 * A setting that is stored unencrypted, outside the vault. Its value is `undefined` until it has
 * been read. `schema` must supply the default for a missing or invalid value.
 */
export function usePreference<Value extends string | number>(
	key: string,
	schema: z.ZodType<Value>,
): [value: Value | undefined, changeValue: (value: Value) => void] {
	const { preferences } = useServices();
	const [value, setValue] = useState<Value>();

	useEffect(() => {
		void preferences.readPreference(key).then((text) => setValue(schema.parse(text)));
	}, [preferences, key, schema]);

	function changeValue(newValue: Value): void {
		setValue(newValue);
		void preferences.writePreference(key, String(newValue));
	}

	return [value, changeValue];
}
