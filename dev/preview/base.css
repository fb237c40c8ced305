:root {
  --page: light-dark(#d9d9e0, #0b0b0d);
  --card: light-dark(#ffffff, #232326);
  --field: light-dark(#f0f0f3, #2f2f33);
  --border: light-dark(#e6e6ea, #333338);
  --text: light-dark(#17171a, #f5f5f7);
  --text-secondary: light-dark(#66666c, #a5a5ad);
  --accent: light-dark(#007a74, #4fd1c5);
  color-scheme: light dark;
}

body {
  margin: 0;
}

/* Inter has nearly the metrics of the phones' system fonts, unlike a Linux desktop's default. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
}

.notification {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--text);
}

.notification button,
.text-button {
  padding: 8px;
  border: 0;
  background: none;
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

.notification .notification-content {
  display: grid;
  flex: 1;
  gap: 2px;
  padding-left: 0;
  color: inherit;
  font-weight: 400;
  text-align: left;
}
