button,
input,
select,
textarea {
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  padding: 8px 22px;
  border: 0;
  border-radius: 14px;
  background: linear-gradient(90deg, var(--accent-light), var(--accent));
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}
.button:hover {
  opacity: 0.85;
  text-decoration: none;
}
.button.secondary {
  border: 1px solid var(--input-border);
  background: none;
  color: var(--text);
}
.button.destructive {
  border: 1px solid var(--negative);
  background: none;
  color: var(--negative);
}
.link {
  margin: 8px 12px 0 0;
  padding: 4px 0;
  border: 0;
  background: none;
  color: var(--accent-text);
  font-weight: 500;
  cursor: pointer;
}

.form {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 16px;
  padding: 20px;
}
.form p {
  color: var(--text-secondary);
}
.form .wide,
.form .textarea,
.form .checkbox,
.form .file {
  grid-column: 1 / -1;
}
.side .button {
  width: 100%;
}
.search {
  display: flex;
  align-items: end;
  gap: 12px;
}
.search .field {
  flex: 1;
  max-width: 480px;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}
.field label {
  font-weight: 500;
}
.field small:empty {
  display: none;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 46px;
  padding: 10px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
}
.field textarea {
  resize: vertical;
}
.field.invalid :is(input, select, textarea) {
  border-color: var(--negative);
}
.field.invalid small {
  color: var(--negative);
  white-space: pre-line;
}

.field.checkbox {
  grid-template-columns: 20px 1fr;
  column-gap: 10px;
}
.field.checkbox input {
  order: -1;
  height: 20px;
  min-height: 0;
  accent-color: var(--accent);
}
.field.checkbox small {
  grid-column: 2;
}
