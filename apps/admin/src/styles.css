@import 'tailwindcss' source('.');

@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

/* The values are the design tokens, which lib/tokens.ts sets on the page. */
@theme inline {
  --color-*: initial;
  --color-page: var(--page);
  --color-panel: var(--panel);
  --color-well: var(--well);
  --color-line: var(--line);
  --color-outline: var(--outline);
  --color-backdrop: var(--backdrop);
  --color-ink: var(--ink);
  --color-ink-soft: var(--inkSoft);
  --color-action: var(--action);
  --color-action-wash: var(--actionWash);
  --color-on-action: var(--onAction);
  --color-good: var(--good);
  --color-good-wash: var(--goodWash);
  --color-caution: var(--caution);
  --color-caution-wash: var(--cautionWash);
  --color-bad: var(--bad);
  --color-bad-wash: var(--badWash);
  --color-gold: var(--gold);
  --color-gold-wash: var(--goldWash);
  --color-gold-on-night: var(--goldOnNight);
  --color-night: var(--night);
  --color-night-raised: var(--nightRaised);
  --color-on-night: var(--onNight);
  --color-on-night-soft: var(--onNightSoft);
  --radius-tag: var(--tag);
  --radius-field: var(--field);
  --radius-card: var(--card);
  --font-sans: Figtree, system-ui, sans-serif;
  --font-rounded: Comfortaa, Figtree, sans-serif;
}

@layer base {
  * {
    @apply border-line;
  }
  /* Keeps the focused control clear of the sticky bars. */
  html {
    @apply scroll-py-24;
  }
  body {
    @apply bg-page text-ink text-[15px] antialiased;
  }
  :focus-visible {
    @apply outline-action outline-2 outline-offset-2;
  }
  button:enabled {
    @apply cursor-pointer;
  }
  input {
    @apply accent-action;
  }
}

@layer components {
  .control {
    @apply border-outline bg-panel placeholder:text-ink-soft aria-invalid:border-bad disabled:bg-well min-h-11 w-full min-w-0 rounded-xl border px-3 py-2;
  }
  /* The browser's own arrow ignores padding, and touches the edge of a pill. */
  @media (forced-colors: none) {
    select.control {
      @apply appearance-none truncate pr-8;
      background-image: conic-gradient(from -45deg at bottom, var(--inkSoft) 90deg, transparent 0);
      background-position: right 0.875rem center;
      background-repeat: no-repeat;
      background-size: 10px 5px;
    }
  }
  .link {
    @apply text-action font-semibold hover:underline;
  }
}
