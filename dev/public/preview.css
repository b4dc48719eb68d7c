html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#e9ece9, #111111);
}

/* The phone's screen. `contain` keeps fixed elements, such as modals, inside it. */
body {
  position: fixed;
  inset: 0;
  margin: auto;
  contain: strict;
  background: light-dark(#ffffff, #1d1d1d);
}

@media (min-width: 520px) {
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow:
      0 0 0 1px light-dark(#d8dcd8, #454545),
      0 16px 48px rgb(0 0 0 / 14%);
  }
}

#root {
  display: flex;
  height: 100%;
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  min-height: 64px;
  margin: 8px 0;
  padding: 0 20px;
  border: 1px solid #8a8f8b;
  border-radius: 16px;
  background: transparent;
  color: light-dark(#1d1d1d, #ffffff);
  font:
    20px Poppins_500Medium,
    system-ui,
    sans-serif;
  outline-offset: -2px;
}

.date-time-input:focus-within {
  outline: 2px solid light-dark(#077d27, #7fd39a);
}

.date-time-input:invalid {
  outline: 2px solid light-dark(#a8341f, #f2a897);
}

.link-notice {
  box-sizing: border-box;
  width: min(358px, 100% - 32px);
  max-height: 60%;
  margin-top: max(32px, 50vh - 406px);
  padding: 14px 18px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#1d1d1d, #f2f4f2);
  color: light-dark(#ffffff, #1d1d1d);
  box-shadow: 0 10px 30px rgb(0 0 0 / 25%);
  font:
    14px/20px system-ui,
    sans-serif;
}

.link-notice p {
  margin: 4px 0 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  grid-auto-rows: max-content;
  gap: 8px;
  max-height: 60%;
  overflow-y: auto;
  scrollbar-width: none;
  filter: drop-shadow(0 10px 18px light-dark(rgb(0 0 0 / 24%), rgb(0 0 0 / 60%)));
  color: light-dark(#1d1d1d, #ffffff);
  font:
    14px/20px Poppins_400Regular,
    system-ui,
    sans-serif;
}

.notification {
  display: grid;
  grid-template-columns: 1fr 44px;
  border-radius: 24px;
  background: light-dark(#f2f4f2, #393939);
}

.notification button {
  min-height: 44px;
  border: 0;
  border-radius: 16px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.notification button:active {
  opacity: 0.65;
}

.notification-body {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 0 14px 14px;
  text-align: start;
  overflow-wrap: anywhere;
}

.notification-body strong {
  display: block;
  font-family: Poppins_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.notification .notification-dismiss {
  align-self: start;
  color: light-dark(#535353, #c4c4c4);
  font-size: 22px;
}

.notification-actions {
  display: flex;
  grid-column: 1 / -1;
  gap: 6px;
  padding: 0 10px 10px;
}

.notification .notification-actions button {
  flex: 1;
  background: light-dark(#ffffff, #262626);
  color: light-dark(#077d27, #7fd39a);
  font-family: Poppins_600SemiBold, system-ui, sans-serif;
}
