input,
select,
button {
  color: inherit;
  font: inherit;
}

a:active,
button:active,
summary:active {
  opacity: 0.7;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--tint-20);
  color: var(--accent);
}

.button.danger {
  background: var(--danger-fill);
  color: var(--danger);
}

.hero .button {
  outline-color: var(--on-primary);
  background: var(--on-primary);
  color: var(--primary);
}

.link {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.default-submit {
  position: absolute;
  clip-path: inset(50%);
}

.field {
  display: grid;
  gap: 6px;
  text-align: left;
}

.field label {
  font-size: 0.875rem;
  font-weight: 700;
}

.field input,
.field select {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--input);
}

.field [aria-invalid] {
  border-color: var(--danger);
}

.errorlist {
  padding: 0;
  color: var(--danger);
  font-size: 0.875rem;
  list-style: none;
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;
  margin: -8px 0;
  font-weight: 700;
}

.toggle input {
  flex: none;
  width: 26px;
  height: 26px;
  accent-color: var(--accent);
}

.toggle:not(:has(:checked)) + .field {
  display: none;
}
