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

/* Fields draw their own focus ring, as on a phone. */
input,
textarea {
  outline: none;
}

.date-picker {
  padding: 12px 16px;
  border: 2px solid var(--accent);
  border-radius: 16px;
  color: var(--foreground);
  font: 16px Figtree_400Regular;
}
