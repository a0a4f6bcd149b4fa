html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  max-width: 480px;
  margin: 0 auto;
}

/* HeroUI draws a field's focus ring only on a phone. */
input:focus,
textarea:focus {
  outline: 1.5px solid var(--accent);
}

/* A phone leaves out views that only lay out, so taps pass through those around HeroUI's toast. */
.pointer-events-box-none {
  pointer-events: none;
}

.pointer-events-box-none :is([role='status'], [role='alert']) {
  pointer-events: auto;
}

/* In a browser, Reanimated pins the toast where it came in. */
.pointer-events-box-none [class*='bottom'] {
  top: auto !important;
}

.date-picker {
  padding: 12px 16px;
  border: 2px solid var(--accent);
  border-radius: 16px;
  color: var(--foreground);
  font: 16px Figtree_400Regular;
}

#tray {
  position: fixed;
  inset: 0 0 auto;
  max-width: 480px;
  margin: 0 auto;
}

#tray aside {
  margin: 8px;
  padding: 6px;
  border-radius: 20px;
  background: #3a3d45;
  color: white;
  font: 15px sans-serif;
}

#tray button {
  padding: 10px 12px;
}

#tray button:first-child {
  width: 100%;
  text-align: left;
  white-space: pre-line;
}

#tray button::first-line {
  font-weight: bold;
}
