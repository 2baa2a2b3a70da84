body {
	margin: 0;
	-webkit-user-select: none;
	user-select: none;
}

.scroller {
	position: fixed;
	inset: 0;
	overflow: auto;
	overflow-anchor: none;
	touch-action: pan-x pan-y;
}

/* The bottom padding clears the app's floating controls. */
.pages {
	display: flow-root;
	width: calc(100% * var(--zoom, 1));
	padding-bottom: 112px;
}

.page {
	position: relative;
	margin: calc(10px * var(--zoom, 1));
	background: #fff;
	box-shadow: 0 1px 4px rgb(0 0 0 / 16%);
}

/* A touch stops reporting events when its target is removed, as a redrawn canvas is. */
.page > * {
	pointer-events: none;
	position: absolute;
	width: 100%;
	height: 100%;
}

.page > p {
	display: grid;
	place-items: center;
	margin: 0;
	color: #63636b;
	font:
		15px system-ui,
		sans-serif;
}
