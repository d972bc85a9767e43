/* The colours of src/assets/theme.js, which the server cannot import. */
:root {
  color-scheme: light dark;
  --brand: light-dark(#b8432a, #7d2b19);
  --primary: light-dark(#b8432a, #ffae98);
  --on-primary: light-dark(#fff, #47140a);
  --tint: light-dark(#f4c7ba, #55231a);
  --on-tint: light-dark(#5c1a0c, #ffdbd1);
  --page: light-dark(#f6f3f1, #181312);
  --card: light-dark(#fff, #262020);
  --text: light-dark(#221a17, #f4eeeb);
  --muted: light-dark(#655c58, #bdb1ac);
  --line: light-dark(#e8e2df, #3a3230);
  --outline: #8f847f;
  --neutral: light-dark(#ece7e4, #3a3230);
  --success: light-dark(#ddf0e0, #1b3a24);
  --on-success: light-dark(#17562a, #a9e2b5);
  --warning: light-dark(#fdefcb, #43330b);
  --on-warning: light-dark(#664500, #f8db94);
  --danger: light-dark(#fce4e2, #4d1b1b);
  --on-danger: light-dark(#a51d1d, #ffb3ae);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding: 72px 0 16px;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Inter-Regular,
    system-ui,
    sans-serif;
}
/* Each of Inter's weights is a family of its own in the app's fonts.css. */
h1,
h2,
h3,
strong,
a,
button,
label[for='number'],
#door-status {
  font-family: Inter-SemiBold, system-ui, sans-serif;
  font-weight: 600;
  font-synthesis: none;
}
h1 {
  font-size: 1.25rem;
}
h2,
h3 {
  font-size: 1.0625rem;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button,
input,
select {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font-size: inherit;
}
input,
select {
  min-width: 0;
  font-family: inherit;
}
button {
  border: 0;
  background: var(--neutral);
  white-space: nowrap;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.96);
}
button:active {
  filter: brightness(0.85);
}
button.filled {
  background: var(--primary);
  color: var(--on-primary);
}
button.stop {
  background: var(--danger);
  color: var(--on-danger);
}

.card {
  overflow: hidden;
  border-radius: 10px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(60 25 15 / 12%);
}
.row {
  display: flex;
  gap: 8px;
}
.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 16px;
  padding-top: 12px;
  border-top: 1px solid var(--line);
  color: var(--muted);
  font-size: 0.875rem;
}
.setting select {
  min-height: 44px;
  padding: 0 36px 0 12px;
  appearance: none;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='m7 10 5 5 5-5z' fill='%238f847f'/%3E%3C/svg%3E")
    right 6px center / 24px no-repeat var(--card);
  color: var(--text);
  font-size: 1rem;
}
