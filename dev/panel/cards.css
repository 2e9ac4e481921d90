[data-tone='ok'] {
  --tone: #62c268;
}

[data-tone='warning'] {
  --tone: #ffa500;
}

[data-tone='down'] {
  --tone: #ff7a7a;
}

[data-tone='unknown'] {
  --tone: #adadad;
}

.card {
  position: relative;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--card);
}

.badge {
  position: absolute;
  top: 14px;
  right: 16px;
  padding: 1px 7px;
  border: 1px solid;
  border-radius: 4px;
  color: var(--tone);
  font-size: 12px;
}

.pairing {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 4px 0;
}

.pairing img {
  flex: none;
  width: 136px;
  height: 136px;
  border-radius: 8px;
}

.facts {
  display: grid;
  gap: 8px;
  min-width: 0;
}

.facts dd {
  font: 13px/1.4 NotoSansMono-Regular;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  user-select: all;
}

/* The reversed column keeps the scroll position at the newest entry. */
.log {
  display: flex;
  flex-direction: column-reverse;
  height: 150px;
  padding: 8px 10px;
  overflow-y: auto;
  border-radius: 8px;
  background: var(--inset);
  font: 12px/1.5 NotoSansMono-Regular;
}

.log > div {
  margin-bottom: auto;
}

.log p {
  display: flex;
  gap: 10px;
}

.widgets {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}

.widget {
  display: flex;
  flex-direction: column;
  gap: 3px;
  min-height: 130px;
  padding: 12px;
  border-left: 5px solid var(--tone);
  background: var(--inset);
  overflow-wrap: anywhere;
  text-align: left;
}

.widget strong {
  color: var(--tone);
  font-size: 15px;
}

.widget-figures {
  display: flex;
  justify-content: space-between;
  align-self: stretch;
  gap: 4px;
  white-space: nowrap;
}

.widget-figures small {
  font-size: 10px;
}

.widget-figures strong {
  display: block;
  font-size: 20px;
}

.notifications {
  display: grid;
  gap: 6px;
  max-height: 280px;
  overflow-y: auto;
  grid-auto-rows: max-content;
}

.notifications button {
  display: grid;
  padding: 8px 12px;
  border-radius: 10px;
  text-align: left;
}
