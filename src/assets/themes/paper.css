@layer theme {
  :root {
    @variant paper {
      --background: #f5eee1;
      --foreground: #2b2118;
      --surface: #fffaf0;
      --default: #ece2cf;
      --muted: #665744;
      --accent: #933d14;
      --accent-foreground: #fffaf0;
      --success: #33601f;
      --warning: #7a4f00;
      --danger: #a3231c;
      --danger-foreground: #fffaf0;
      --border: #e0d3bb;
      --backdrop: #00000059;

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
