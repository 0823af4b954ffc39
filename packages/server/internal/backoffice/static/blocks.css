.neutral {
  --tone: var(--text-secondary);
}
.accent {
  --tone: var(--accent-text);
}
.positive {
  --tone: var(--positive);
}
.warning {
  --tone: var(--warning);
}
.negative {
  --tone: var(--negative);
}

section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.notice {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 40%, transparent);
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 10%, transparent);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, var(--tone) 12%, transparent);
  color: var(--tone);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.filters a {
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  color: var(--text);
  font-size: 14px;
}
.filters a[aria-current] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  max-width: 420px;
  padding: 12px 16px;
  text-align: left;
  overflow-wrap: break-word;
}
th {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}
td {
  border-top: 1px solid var(--border);
}
tbody tr:hover {
  background: var(--surface-raised);
}
.numeric {
  text-align: right;
  white-space: nowrap;
}
.empty {
  padding: 40px 16px;
  color: var(--text-secondary);
  text-align: center;
}
.next {
  align-self: end;
}

.details {
  padding: 0 16px;
}
.details div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 12px 0;
}
.details div + div {
  border-top: 1px solid var(--border);
}
.details dt {
  flex: none;
  max-width: 50%;
  color: var(--text-secondary);
}
.details dd {
  font-weight: 500;
  text-align: right;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
  gap: 16px;
}
.figure {
  position: relative;
  display: grid;
  align-content: start;
  gap: 6px;
  padding: 20px;
  border-radius: 24px;
  background: linear-gradient(150deg, var(--surface-raised), var(--surface) 70%);
}
.figure strong {
  color: var(--tone, var(--text));
  font-size: 24px;
  letter-spacing: -0.5px;
  overflow-wrap: anywhere;
}
.figure:has(a):hover {
  border-color: var(--accent);
}
.figure a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.images {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 16px;
}
.images a {
  padding: 12px;
}
.images img {
  display: block;
  width: 100%;
  height: 320px;
  object-fit: contain;
}

/* Reversed, so that the scroll position stays at the newest message. */
.thread {
  display: flex;
  flex-direction: column-reverse;
  max-height: 52vh;
  overflow-y: auto;
}
.thread ol {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  list-style: none;
}
.thread li {
  align-self: start;
  max-width: 80%;
  padding: 10px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface-raised);
}
.thread li.outgoing {
  align-self: end;
  border-radius: 16px 16px 4px;
  background: color-mix(in srgb, var(--accent) 22%, transparent);
}
.thread p {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
