@font-face {
  font-family: 'Space Grotesk';
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/400Regular.ttf');
}
@font-face {
  font-family: 'Space Grotesk';
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/500Medium.ttf');
}
@font-face {
  font-family: 'Space Grotesk';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/700Bold.ttf');
}

/* The app's colour tokens. The browser's setting selects light or dark. */
:root {
  color-scheme: dark light;
  --background: light-dark(#faf7ef, #000000);
  --surface: light-dark(#ffffff, #0f0e0a);
  --surface-raised: light-dark(#f3ecd6, #1d1a10);
  --border: light-dark(#e0d5b4, #352c10);
  --input-border: light-dark(#94854f, #776628);
  --accent: #c9a227;
  --accent-light: #e5c048;
  --on-accent: #000000;
  --accent-text: light-dark(#755a00, #e5c048);
  --text: light-dark(#16130a, #ffffff);
  --text-secondary: light-dark(#5c5645, #b5ae9a);
  --positive: light-dark(#176b2d, #5ccb6b);
  --negative: light-dark(#b3261e, #ff6b6b);
  --warning: light-dark(#8a4b00, #ffa726);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 'Space Grotesk',
    system-ui,
    sans-serif;
}
a {
  color: var(--accent-text);
  font-weight: 500;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
h1 {
  font-size: 28px;
  letter-spacing: -0.5px;
  overflow-wrap: anywhere;
}
h2 {
  color: var(--accent-text);
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}
small {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--text);
  font-size: 24px;
  font-weight: 700;
}
.brand img {
  width: 34px;
}

.workspace {
  display: grid;
  grid-template-columns: 236px minmax(0, 1fr);
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 28px 16px 20px;
  overflow-y: auto;
}
.sidebar .brand {
  padding: 0 10px;
}
.sidebar nav {
  flex: 1;
}
.sidebar nav a {
  display: block;
  padding: 7px 14px;
  border-radius: 999px;
  color: var(--text);
}
.sidebar nav a:hover {
  background: var(--surface-raised);
  text-decoration: none;
}
.sidebar nav a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}
.member {
  padding: 16px 14px 0;
  border-top: 1px solid var(--border);
}

.workspace main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1400px;
  min-height: 100vh;
  padding: 28px 32px 48px;
  border-left: 1px solid var(--border);
}
.back {
  align-self: start;
  margin-bottom: -12px;
}
.heading,
.title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.heading > div {
  flex: 1;
}
.heading p {
  color: var(--text-secondary);
}
.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
}
.column {
  display: flex;
  flex: 999 1 480px;
  flex-direction: column;
  gap: 24px;
  min-width: 0;
}
.column.side {
  flex: 1 1 340px;
}

.entry {
  display: grid;
  place-items: center;
  min-height: 100vh;
  background: radial-gradient(circle at 50% 40%, color-mix(in srgb, var(--accent) 25%, transparent), transparent 60%)
    var(--background);
}
.entry main {
  display: grid;
  justify-items: center;
  gap: 20px;
  width: min(420px, 92vw);
  padding: 40px 32px;
  border-radius: 24px;
  text-align: center;
}
.entry .button {
  width: 100%;
}

@media (width < 760px) {
  .workspace {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
  }
}
