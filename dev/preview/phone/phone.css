html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context measures an element padded with env(), which is 0 in a desktop browser. */
body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 16px 34px auto;
  display: flex;
  justify-content: space-between;
  font-size: 15px;
  font-weight: 600;
}

.status-bar::before {
  content: attr(data-time);
}

.status-bar::after {
  content: attr(data-network);
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

@media (width < 360px) {
  body > [style*='safe-area-inset-top'] {
    padding: 24px 0 20px !important;
  }

  .status-bar {
    inset: 4px 16px auto;
    font-size: 13px;
  }
}

.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
  padding: 4px 8px 4px 16px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
}

.date-time-picker {
  align-self: center;
  margin: 24px 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--field);
  color: var(--text);
  font-size: 24px;
  font-weight: 600;
}
