/** Content that a body cannot hold. */
export const OMISSION_KINDS = [
	"image",
	"comment",
	"headerOrFooter",
	"equation",
	"embeddedFile",
	"hiddenText",
	"emptyField",
	"linkUrl",
	"missingNote",
	"pageLayout",
] as const;

/** Content whose words a body holds in another form. */
export const CONVERSION_KINDS = [
	"guessedEncoding",
	"trackedChange",
	"fixedNumber",
	"numberFormat",
	"endnote",
	"unreferencedNote",
	"field",
	"textBox",
	"code",
	"html",
	"frontMatter",
] as const;

export type NoticeKind = (typeof OMISSION_KINDS)[number] | (typeof CONVERSION_KINDS)[number];

/** Has an entry for each kind that occurred. */
export type NoticeCounts = Partial<Record<NoticeKind, number>>;

export function addNotice(noticeCounts: NoticeCounts, kind: NoticeKind, count = 1): void {
	if (count > 0) noticeCounts[kind] = (noticeCounts[kind] ?? 0) + count;
}
