@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(inter.woff2);
}

/* The app's colour tokens. A test keeps the two in step. */
:root {
  --page: #f3f4f6;
  --card: #ffffff;
  --ink: #111827;
  --muted: #59616e;
  --divider: #e5e7eb;
  --accent: #047857;
  --accent-tint: #dff7ec;
  --info: #1d4ed8;
  --info-tint: #dbeafe;
  --warning-tint: #fef3c7;
  --pack: #94a3b8;
  --hero: #047857;
  --on-hero: #ffffff;
  --hero-label: #d1fae5;
  --hatch: #f59e0b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --card: #1b1b1c;
    --ink: #f4f4f5;
    --muted: #a1a7b1;
    --divider: #2e2f33;
    --accent: #34d399;
    --accent-tint: #0e3026;
    --info: #93c5fd;
    --info-tint: #14264a;
    --warning-tint: #35270b;
    --pack: #64748b;
    --hero: #065f46;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 10px;
  max-width: 560px;
  margin: auto;
  padding: 4px 16px 24px;
}

h1 {
  font-size: min(1.5rem, 12vw);
  line-height: 1.2;
}

h2 {
  font-size: 1rem;
}

h2,
b {
  font-weight: 600;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

.hero {
  border-radius: 20px;
  background: var(--hero);
  color: var(--hero-label);
}

.hero h1 {
  color: var(--on-hero);
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}

.welcome {
  align-content: center;
  gap: 28px;
  min-height: 100vh;
  max-width: 420px;
  padding: 24px;
}

.welcome header,
.welcome footer {
  text-align: center;
}

.welcome h1 {
  margin: 12px 0 8px;
  font-size: min(2.125rem, 13vw);
}

.lead {
  max-width: 17em;
  margin: auto;
  color: var(--muted);
  font-size: 1.125rem;
  line-height: 1.35;
}

.quote + .quote {
  margin-top: 6px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.quote strong {
  font-size: 1.3125rem;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 8px;
}

.badge {
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 600;
}

.badge.accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.badge.info {
  background: var(--info-tint);
  color: var(--info);
}

/* A pack bar: one block per pack, a line at the need, and the surplus hatched. */
.bar {
  --need: calc(100% * 25.3 / var(--held));
  position: relative;
  display: flex;
  gap: 3px;
  width: calc(100% * var(--held) / 40);
  height: 18px;
  margin: 8px 0 12px;
}

.bar.small {
  --held: 30;
  color: var(--accent);
}

.bar.large {
  --held: 40;
  color: var(--pack);
}

.bar i {
  flex: 1;
  border-radius: 4px;
  background: currentColor;
}

.bar::before {
  content: '';
  position: absolute;
  inset: 0 0 0 var(--need);
  border-radius: 0 4px 4px 0;
  background: repeating-linear-gradient(135deg, var(--hatch) 0 2px, var(--warning-tint) 2px 5px);
}

.bar::after {
  content: '';
  position: absolute;
  inset: -4px auto -4px var(--need);
  width: 2px;
  background: var(--ink);
}
