export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1_000_000_000;

const numberFormat = new Intl.NumberFormat("en-GB", { maximumSignificantDigits: 3 });

/** For example "807 MB" or "2.02 GB", in the decimal units that file managers show. */
export function formatByteCount(byteCount: number): string {
	if (byteCount >= GIGABYTE) return `${numberFormat.format(byteCount / GIGABYTE)} GB`;
	if (byteCount >= MEGABYTE) return `${numberFormat.format(byteCount / MEGABYTE)} MB`;
	return `${Math.ceil(byteCount / 1_000)} KB`;
}
