/* Unfold's stylesheet holds only the Tailwind classes that Unfold's own templates use. */

:root {
  --console-accent: var(--color-primary-600);
  --console-border: var(--color-base-200);
  --console-heading: var(--color-base-900);
  --console-tint: var(--color-primary-100);
  --console-success: #15803d;
  --console-success-tint: #dcfce7;
}

:root.dark {
  --console-accent: var(--color-primary-500);
  --console-border: var(--color-base-800);
  --console-heading: var(--color-base-100);
  --console-tint: var(--color-primary-900);
  --console-success: #86efac;
  --console-success-tint: #14351f;
  color-scheme: dark;
}

.console-stack,
.console-page {
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
}

.console-page {
  max-width: 52rem;
}

.console-heading,
.console-count {
  color: var(--console-heading);
  font-size: 1.25rem;
  font-weight: 600;
}

.console-count {
  font-size: 1.875rem;
  line-height: 1.25;
}

.console-counts,
.console-charts {
  display: grid;
  gap: 1rem;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
}

.console-charts {
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
}

.console-paragraph {
  line-height: 1.5;
  margin-bottom: 1rem;
}

.console-note {
  margin-top: 0.75rem;
}

.console-link {
  color: var(--console-accent);
  font-weight: 500;
}

.console-bullets {
  line-height: 1.75;
  list-style: disc;
  margin: 0 0 1rem 1.25rem;
}

.console-buttons {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
}

.console-row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem 1rem;
}

.console-row + .console-row {
  border-top: 1px solid var(--console-border);
  margin-top: 0.875rem;
  padding-top: 0.875rem;
}

.console-row-text {
  flex: 1 1 14rem;
}

.console-row-title {
  color: var(--console-heading);
  font-weight: 600;
}

.console-row-icon {
  background: var(--console-tint);
  border-radius: 50%;
  color: var(--console-accent);
  display: grid;
  height: 2.5rem;
  place-items: center;
  width: 2.5rem;
}

.console-row-icon.is-complete {
  background: var(--console-success-tint);
  color: var(--console-success);
}

.console-secret {
  background: var(--console-tint);
  border-radius: var(--border-radius);
  color: var(--console-heading);
  font-family: monospace;
  margin: 0.5rem 0 1rem;
  overflow-wrap: anywhere;
  padding: 0.75rem;
  user-select: all;
}

.console-image {
  border-radius: var(--border-radius);
  max-height: 20rem;
}

.console-empty {
  align-items: center;
  gap: 1rem;
  padding: 3rem 0;
}

/* On a wide screen, Unfold's history table repeats each heading inside its cells. */
@media (min-width: 64rem) {
  tbody [data-label]::before {
    display: none;
  }
}

/* Unfold has no dark variant for the current page number. */
.dark .text-primary-600 {
  color: var(--console-accent);
}
