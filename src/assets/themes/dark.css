@layer theme {
  :root {
    @variant dark {
      --background: #060607;
      --foreground: #fcfcfc;
      --surface: #18181b;
      --default: #27272a;
      --muted: #a6a6af;
      --accent: #34d3bd;
      --accent-foreground: #04211d;
      --success: #5fdc8f;
      --warning: #f8bd57;
      --danger: #ff8a80;
      --danger-foreground: #2b0604;
      --border: #303034;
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
