@layer theme {
  :root {
    @variant forest {
      --background: #07110c;
      --foreground: #f0f7ef;
      --surface: #122219;
      --default: #1e3327;
      --muted: #9fb8a6;
      --accent: #b4e061;
      --accent-foreground: #142005;
      --success: #7fe0a8;
      --warning: #f3c463;
      --danger: #ff978a;
      --danger-foreground: #2b0604;
      --border: #284233;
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
