ul,
ol {
  padding: 0;
  list-style: none;
}

button,
input,
select {
  border: 0;
  color: inherit;
  font: inherit;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border-radius: 16px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: opacity 120ms;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active,
[aria-busy="true"] {
  opacity: 0.6;
}

.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.button.secondary {
  background: var(--accent-soft);
  color: var(--accent);
}

.button.neutral {
  background: var(--surface-muted);
  color: var(--text);
}

.button.square {
  width: 44px;
  padding: 0;
}

.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field label {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.field select {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border-radius: 16px;
  outline-offset: -2px;
  background: var(--background);
  text-overflow: ellipsis;
}

.field select {
  padding-right: 30px;
  appearance: none;
  cursor: pointer;
}

.field:has(select)::after {
  content: "";
  position: absolute;
  top: calc(1.2rem + 22px);
  right: 15px;
  width: 8px;
  height: 8px;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
  pointer-events: none;
}

.field ::placeholder {
  color: var(--text-muted);
}

.field [aria-invalid="true"] {
  outline: 2px solid var(--danger);
}

.field-error {
  color: var(--danger);
}

.notice {
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--warning-soft);
  color: var(--warning);
}
