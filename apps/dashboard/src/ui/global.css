@import "@fontsource-variable/rubik";

*,
*::before,
*::after {
  box-sizing: border-box;
}
html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  text-wrap: pretty;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
p,
ul,
dl,
dd,
figure,
fieldset,
legend {
  margin: 0;
  padding: 0;
}
ul {
  list-style: none;
}
fieldset {
  min-width: 0;
  border: 0;
}
svg {
  flex: none;
}
a {
  color: inherit;
}
button,
input,
select,
textarea {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled,
select:enabled {
  cursor: pointer;
}
option,
optgroup {
  background: var(--color-surface);
  color: var(--color-text);
}
::placeholder {
  color: var(--color-text-secondary);
  opacity: 1;
}
:focus-visible {
  outline: 2px solid var(--focus-color, var(--color-location));
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
