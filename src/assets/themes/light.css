@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --foreground: #18181b;
      --surface: #ffffff;
      --default: #e9e9ec;
      --muted: #5f5f69;
      --accent: #0a6b62;
      --accent-foreground: #ffffff;
      --success: #166534;
      --warning: #8a4b00;
      --danger: #b42318;
      --danger-foreground: #ffffff;
      --border: #dedee2;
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
