.hero {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 96px;
  min-height: min(112vw, 62svh);
  padding: 24px var(--gutter) 20px;
  background: #12100d;
  color: #fff;
  isolation: isolate;
  overflow: hidden;
}
.hero.plain {
  gap: 112px;
  min-height: 0;
}
.hero-lamp {
  position: absolute;
  top: 8px;
  right: -24px;
  z-index: -1;
  width: 200px;
  overflow: visible;
}
.hero picture {
  position: absolute;
  inset: 0;
  z-index: -2;
}
.hero-image {
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: top;
}
.hero .brand,
.hero-text {
  position: relative;
}
/* Each scrim follows its text, so a name of any length is readable on a picture of any brightness. */
@media screen {
  .hero:not(.plain) .brand::before,
  .hero:not(.plain) .hero-text::before {
    content: "";
    position: absolute;
    inset: -48px;
    z-index: -1;
  }
  .hero:not(.plain) .brand::before {
    background: linear-gradient(#0c0804cc, #0c08048c 50%, #0c080426 80%, #0c080400);
  }
  .hero:not(.plain) .hero-text::before {
    top: -112px;
    background: linear-gradient(#0c080400, #0c080426 40px, #0c080499 120px, #0c0804f2);
  }
}
.hero h1 {
  font-size: 2.875rem;
  line-height: 1.05;
}
.hero h1.long {
  font-size: 1.875rem;
}
.hero h1 small {
  display: block;
  margin-bottom: 4px;
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.875rem;
  letter-spacing: 0;
  line-height: 1.4;
}
.hero-details {
  margin-top: 10px;
  font-size: 0.8125rem;
}
.hero-details span {
  display: inline-block;
}
.label {
  width: fit-content;
  margin-bottom: 12px;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--error);
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 600;
}

.quotation main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 20px var(--gutter) 0;
}
.quotation footer {
  padding: 28px var(--gutter) 32px;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--accent-fill);
  color: var(--body-text);
  font-size: 0.875rem;
  text-wrap: balance;
}
.notice strong {
  color: var(--text);
}
.notice .icon {
  color: var(--accent-text);
}
.notice.success {
  background: var(--success-fill);
  box-shadow: inset 0 0 0 1px #15793b33;
}
.notice.success .icon,
.discount {
  color: var(--success);
}

.totals {
  display: grid;
  gap: 8px;
  padding: 18px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--body-text);
}
.totals div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.totals dd {
  font-variant-numeric: tabular-nums;
}
.grand-total {
  margin-top: 4px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
  color: var(--text);
  font-size: 1.3125rem;
  font-weight: 600;
}

.terms {
  margin: 8px 0;
}
.terms p {
  margin-top: 10px;
  color: var(--body-text);
  font-size: 0.875rem;
  line-height: 1.55;
}

.secondary-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.secondary-actions .button {
  flex: 1;
  padding: 0 12px;
  white-space: nowrap;
}

@media screen and (min-width: 700px) {
  .quotation {
    --gutter: 48px;
  }
  .quotation main {
    padding-top: 36px;
  }
}

/* Renders are square, so a wide screen shows the picture beside the items instead of above. */
@media screen and (min-width: 1024px) {
  .quotation {
    --gutter: max(48px, (56vw - 760px) / 2);
    display: grid;
    grid-template: 1fr auto auto / 44% 56%;
    min-height: 100vh;
  }
  .quotation .hero {
    position: sticky;
    top: 0;
    grid-row: 1 / 4;
    height: 100vh;
    padding: 40px 48px 48px;
  }
  .hero-lamp {
    top: 6vh;
    right: 0;
    width: 100%;
    height: 64vh;
  }
  .hero h1 {
    font-size: 4.5rem;
  }
  .hero h1.long {
    font-size: 2.75rem;
  }
  .hero h1 small,
  .hero-details {
    font-size: 1rem;
  }
  .quotation main {
    align-content: start;
    gap: 24px;
    padding-top: 48px;
  }
  .totals {
    padding: 24px;
  }
}
