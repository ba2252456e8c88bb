.card {
  padding: 14px;
  border: 1px solid var(--card-border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  text-decoration: none;
}

.card:not(.stack, .pass) p {
  margin-top: 4px;
  font-size: 0.875rem;
}

.card-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
}

.hero {
  padding: 20px;
  border-radius: 20px;
  background: var(--gradient);
  color: var(--on-primary);
}

.hero p,
.notice p {
  color: inherit;
}

.empty {
  padding: 20px 14px;
  border: 1px dashed var(--input-border);
  border-radius: 14px;
  background: var(--tint-10);
  text-align: center;
}

.notice {
  padding: 14px;
  border-radius: 14px;
}

.badge {
  display: inline-block;
  padding: 3px 8px;
  border-radius: 6px;
  font-size: 0.75rem;
  font-weight: 700;
}

.early {
  background: var(--info-fill);
  color: var(--info);
}

.valid,
.success {
  background: var(--success-fill);
  color: var(--success);
}

.expired,
.warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.cancelled {
  background: var(--danger-fill);
  color: var(--danger);
}

.used {
  background: var(--tint-20);
  color: var(--accent);
}

.plate {
  display: inline-block;
  margin-right: 4px;
  padding: 0 6px;
  border: 1.5px solid;
  border-radius: 6px;
  color: var(--text);
  font-weight: 700;
  letter-spacing: 0.06em;
}

.pass {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 20px 14px;
  border-radius: 20px;
  text-align: center;
}

.pass > .badge {
  font-size: 0.875rem;
}

.pass img {
  max-width: 100%;
  height: auto;
  border-radius: 14px;
}

.pass-code {
  color: var(--accent);
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: 0.16em;
}

.pass dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 12px;
  align-self: stretch;
  margin-top: 8px;
  padding-top: 16px;
  border-top: 2px dashed var(--card-border);
}

.pass dt {
  color: var(--text-secondary);
  text-align: left;
}

.pass dd {
  font-weight: 700;
  text-align: right;
}
