html,
body,
#root {
  height: 100%;
}

/* Each screen scrolls by itself, as on a phone. */
body {
  margin: 0;
  overflow: hidden;
  background: #f6f3f1;
  -webkit-font-smoothing: antialiased;
  font-synthesis: none;
}

#root {
  display: flex;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #181312;
    color-scheme: dark;
  }
}
