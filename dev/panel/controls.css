button,
select,
input[type='text'] {
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

button {
  border-radius: 16px;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.2);
}

button:active {
  filter: brightness(0.9);
}

button:disabled {
  opacity: 0.45;
  filter: none;
  cursor: default;
}

button.primary,
button[aria-pressed='true'] {
  background: var(--accent);
  color: #000;
  font-family: NotoSans-Medium;
}

button.danger {
  color: var(--danger);
}

select {
  width: 200px;
}

input[type='text'] {
  flex: 1;
  min-width: 0;
  background: var(--inset);
}

::placeholder {
  color: var(--secondary-text);
}

summary {
  padding: 8px 0 4px;
  cursor: pointer;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 10px;
}

.buttons + .hint {
  margin-top: 10px;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 32px;
  padding: 3px 0;
}

label.row {
  cursor: pointer;
}

[role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, #fff 8px, transparent 8.5px) left / 22px
    no-repeat #565c66;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}
