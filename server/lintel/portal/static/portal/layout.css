* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 30rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Raleway,
    system-ui,
    sans-serif;
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

header > :first-child {
  flex: none;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin-top: auto;
}

h1 {
  font-size: 1.25rem;
  line-height: 1.25;
}

h2,
strong {
  font-size: 1.0625rem;
}

h2 {
  margin-top: 12px;
}

p {
  color: var(--text-secondary);
}

.back {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--tint-20);
  color: var(--accent);
}

.centered {
  background:
    radial-gradient(circle at 0 0, var(--tint-30) 140px, transparent 141px) no-repeat,
    radial-gradient(circle at 170px 0, var(--tint-20) 64px, transparent 65px) no-repeat,
    var(--page);
  text-align: center;
}

.centered header {
  justify-content: center;
  margin-top: 104px;
}

.centered main {
  gap: 16px;
  padding: 0 8px;
}

.centered h1 {
  color: var(--accent);
  font-size: 1.875rem;
}
