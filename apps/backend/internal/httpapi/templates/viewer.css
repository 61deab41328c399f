* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  word-spacing: 0.08em;
  background: var(--background);
  color: var(--text-muted);
  font:
    500 0.9375rem/1.47 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
}
header {
  padding-top: 32px;
  background: linear-gradient(172deg, #3b32b8, #6c63ff 55%, #e9709b);
  color: #ffffff;
}
main {
  display: grid;
  gap: 12px;
  width: min(100%, 30rem);
  margin: 0 auto;
  padding: 4px 16px 0;
}
h1,
.value {
  color: var(--text);
  font-weight: 800;
  letter-spacing: -0.02em;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.27;
}
h2,
.accent {
  font-size: 0.8125rem;
  font-weight: 500;
}
aside,
footer {
  padding: 8px 24px;
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
footer {
  margin-top: auto;
  padding-block: 24px;
  font-size: 0.75rem;
}
svg {
  flex: none;
  fill: currentColor;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.brand .logo {
  width: 36px;
}
.brand .logo-accent {
  fill: #ffc2d4;
}
.waves {
  display: block;
  width: 100%;
  height: 72px;
  margin: 12px 0 -1px;
}
.waves :last-child {
  fill: var(--background);
}
.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.focus {
  gap: 8px;
  justify-items: center;
  padding: 24px 20px;
  background-image: linear-gradient(var(--tint), transparent 60%);
  text-align: center;
  text-wrap: balance;
}
.ring,
.ring-label {
  grid-area: 1 / 1;
  margin-bottom: 8px;
}
.ring {
  width: min(100%, 15rem);
}
.ring-face {
  fill: var(--surface);
}
.ring-label {
  display: grid;
  gap: 8px;
  place-content: center;
  justify-items: center;
  max-width: 10rem;
}
.arcs circle {
  fill: none;
  stroke: var(--arc);
  stroke-width: 14;
  stroke-linecap: round;
  opacity: 0.22;
}
.menstruation .menstruation,
.follicular .follicular,
.fertile .fertile,
.ovulation .fertile,
.luteal .luteal,
.pms .pms {
  stroke-width: 18;
  opacity: 1;
}
.emblem {
  display: grid;
  width: 112px;
  margin: 12px 0 20px;
  padding: 22px;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 0 0 12px color-mix(in srgb, var(--tone) 12%, transparent);
  color: var(--tone);
}
.badge {
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 800;
}
.rows li {
  display: flex;
  gap: 14px;
  align-items: center;
}
.icon,
.tile {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.tile {
  width: 52px;
  padding: 13px;
  border-radius: 16px;
  background: var(--tint);
}
.tile,
.accent {
  color: var(--tone);
}
.value {
  font-size: 1.1875rem;
}
