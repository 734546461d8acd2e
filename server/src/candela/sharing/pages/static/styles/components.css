.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.brand .icon {
  color: var(--accent);
}
.brand img {
  flex: none;
  border-radius: 8px;
  background: #fff;
  object-fit: contain;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition:
    scale 0.12s,
    opacity 0.12s;
}
.button:active {
  scale: 0.97;
  opacity: 0.8;
}
.button:disabled {
  opacity: 0.45;
  cursor: default;
}
.button.round {
  flex: none;
  width: 48px;
  padding: 0;
}
.button.primary {
  padding: 0 28px;
  border-color: transparent;
  background: var(--text);
  color: var(--background);
  font-size: 1rem;
}
.button.accent {
  border-color: transparent;
  background: var(--accent);
  color: #241600;
}
@media (hover: hover) {
  .button:not(:disabled):hover {
    border-color: var(--secondary-text);
  }
}

.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  border-radius: 16px;
  scroll-snap-type: x mandatory;
  scrollbar-width: thin;
}
.gallery img {
  flex: none;
  width: 88%;
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--fill);
  object-fit: cover;
  object-position: top;
  scroll-snap-align: start;
}
.gallery img:only-child {
  width: 100%;
}

.specs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-content: start;
  gap: 14px 16px;
}
.specs dt {
  color: var(--secondary-text);
  font-size: 0.75rem;
}
.specs dd {
  font-size: 0.875rem;
}

.contact {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  text-align: left;
}
.contact p {
  display: grid;
  flex: 1;
  margin-left: 4px;
}
.contact p span {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.contact .round {
  width: 44px;
  min-height: 44px;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-fill);
  color: var(--accent-text);
  font-weight: 600;
}

.company {
  display: grid;
  font-style: normal;
  line-height: 1.5;
}

.preview-banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 8px 12px;
  background: var(--accent);
  color: #241600;
  font-size: 0.75rem;
  font-weight: 600;
}

.unavailable {
  display: grid;
  grid-template-rows: auto 1fr auto;
  justify-items: center;
  gap: 32px;
  min-height: 100dvh;
  padding: 28px var(--gutter);
  text-align: center;
}
.unavailable main {
  display: grid;
  align-content: center;
  gap: 16px;
  max-width: 420px;
}
.unavailable h1 {
  font-size: 2.5rem;
}
.unavailable main > p {
  margin-bottom: 12px;
  color: var(--body-text);
  text-wrap: balance;
}
.unavailable-icon .icon {
  width: 56px;
  height: 56px;
  color: var(--secondary-text);
}
