p,
ul,
ol,
blockquote,
.tableWrapper {
	margin: 0 0 0.75rem;
}
strong {
	font-weight: 600;
}
sup,
sub {
	font-size: 0.7em;
	line-height: 0;
}

h1,
h2,
h3,
h4,
h5,
h6 {
	margin: 1.3rem 0 0.25rem;
	/* Descenders extend below the tight line box, where containment would clip them. */
	padding-bottom: 0.15rem;
	font-size: 1rem;
	font-weight: 600;
	line-height: 1.32;
}
h1 {
	font-size: 1.5rem;
	line-height: 1.28;
}
h2 {
	font-size: 1.17rem;
}
h4,
h5,
h6 {
	font-style: italic;
}
:is(h1, h2, h3) + :is(h2, h3, h4) {
	margin-top: 0.65rem;
}

blockquote {
	margin-inline: 6px 0;
	padding-inline: 14px 6px;
	border-inline-start: 3px solid var(--outline);
	font-style: italic;
}
blockquote em {
	font-style: normal;
}

ul,
ol {
	padding-inline-start: 2em;
}
ol[start],
ol:has(> :nth-child(100)) {
	padding-inline-start: 2.9em;
}
li::marker {
	color: var(--textSecondary);
}
li > * {
	margin-bottom: 0.25rem;
}
:is(ul, ol):has(> :first-child > :first-child:dir(rtl)),
blockquote:has(> :first-child:dir(rtl)) {
	direction: rtl;
}

hr {
	height: 1px;
	margin: 0 0 0.75rem;
	padding-block: 0.75rem;
	border: 0;
	background: var(--switchOff) content-box;
}

.tableWrapper {
	overflow-x: auto;
}
table {
	width: 100%;
	border-collapse: collapse;
	font-size: 0.86rem;
	line-height: 1.45;
}
th,
td {
	padding: 8px 10px;
	border: 1px solid var(--switchOff);
	text-align: start;
	vertical-align: top;
}
th {
	background: var(--surface);
	font-weight: 600;
}
:is(th, td, blockquote) > :first-child {
	margin-top: 0;
}
:is(th, td, blockquote) > :last-child {
	margin-bottom: 0;
}
