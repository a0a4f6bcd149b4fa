@layer theme {
  :root {
    @variant dusk {
      --background: #0e0b1c;
      --foreground: #f7f4ff;
      --surface: #1c1733;
      --default: #2a234a;
      --muted: #b0a7d1;
      --accent: #f7a3c6;
      --accent-foreground: #2e0a1a;
      --success: #7de0b4;
      --warning: #fbc873;
      --danger: #ff958f;
      --danger-foreground: #2b0604;
      --border: #362e5c;
      --backdrop: #000000a6;

      /* HeroUI needs each of these in every theme. */
      --surface-foreground: var(--foreground);
      --surface-secondary: var(--default);
      --surface-secondary-foreground: var(--foreground);
      --surface-tertiary: var(--border);
      --surface-tertiary-foreground: var(--foreground);
      --overlay: var(--surface);
      --overlay-foreground: var(--foreground);
      --default-foreground: var(--foreground);
      --fill: var(--default);
      --fill-hover: var(--border);
      --field-background: var(--surface);
      --field-foreground: var(--foreground);
      --field-placeholder: var(--muted);
      --field-border: var(--border);
      --success-foreground: var(--background);
      --warning-foreground: var(--background);
      --segment: var(--surface);
      --segment-foreground: var(--foreground);
      --separator: var(--border);
      --focus: var(--accent);
      --link: var(--accent);
      --surface-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 6px 24px 0 #00000033;
      --field-shadow: 0 0 0 0 transparent;
    }
  }
}
