html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
}

/* The page handles every touch gesture itself. */
main {
  position: fixed;
  inset: 4px 0 4px 8px;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

/* Rows are replaced as they scroll, which would detach the target of a touch. */
main .xterm-rows {
  pointer-events: none;
}

main .xterm .xterm-viewport {
  overflow: hidden;
  background-color: transparent;
  touch-action: none;
}
