body {
  background: var(--page);
  color: var(--text);
  font-size: 13px;
}

.workspace {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 44px;
  outline: 1px solid var(--border);
}

.panel {
  display: flex;
  flex: 0 1 740px;
  flex-wrap: wrap;
  gap: 16px 20px;
}

.panel-column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 360px;
}

.panel h2 {
  margin: 0 4px 6px;
  font-size: 13px;
  font-weight: 600;
}

.panel-card {
  padding: 0 14px;
  border-radius: 14px;
  background: var(--card);
}

.panel-list {
  max-height: 164px;
  overflow-y: auto;
}

.panel-row,
.panel-actions {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 40px;
}

.panel-row {
  justify-content: space-between;
}

.panel-row + * {
  border-top: 1px solid var(--border);
}

.panel-actions .text-button {
  padding-inline: 0 8px;
}

.panel :is(input, select) {
  padding: 5px 8px;
  border: 0;
  border-radius: 7px;
  background: var(--field);
  color: inherit;
  font-size: inherit;
  accent-color: var(--accent);
}

.panel .secondary {
  flex: none;
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
}

.widgets {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 14px 0;
}

.widget {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  min-width: 0;
  min-height: 158px;
  padding: 14px;
  border: 1px solid rgb(128 128 128 / 25%);
  border-radius: 22px;
  font-size: 13px;
  text-align: left;
  cursor: pointer;
}

.widget-header {
  display: flex;
  justify-content: space-between;
  font-weight: 700;
}

.widget-date {
  flex: 1;
}

.widget strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget-headline {
  font-weight: 700;
}
