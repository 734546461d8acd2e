.hint {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

/* Keeps an element that is scrolled into view clear of the action bar. */
:root:has(.action-bar) {
  scroll-padding-bottom: 80px;
}
.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px var(--gutter) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--card);
}
.action-bar p {
  display: grid;
  flex: 999 1 auto;
  line-height: 1.25;
  white-space: nowrap;
}
.action-bar .hint {
  font-size: 0.75rem;
}
.action-bar strong {
  font-size: clamp(1rem, 5.2vw, 1.3125rem);
}
.action-bar .primary {
  flex: 1 0 auto;
  padding: 0 clamp(16px, 6vw, 40px);
}
.status-pill {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 999px;
  background: var(--success-fill);
  color: var(--success);
  font-weight: 600;
}
/* The contact card has the same link, and the total needs the width. */
@media (max-width: 374px) {
  .action-bar .round {
    display: none;
  }
}

.update-offer {
  position: fixed;
  inset: 12px 12px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  max-width: 440px;
  margin: auto;
  padding: 8px 8px 8px 20px;
  border-radius: 30px;
  background: var(--text);
  box-shadow:
    0 0 0 1px #ffffff26,
    0 8px 32px #0005;
  color: var(--background);
  font-size: 0.875rem;
  line-height: 1.25;
}
.update-offer .button {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
}

dialog {
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: 28px 28px 0 0;
  background: var(--background);
  color: inherit;
}
dialog::backdrop {
  background: #0c080499;
}
dialog form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
dialog label {
  margin: 4px 0 -4px;
  font-size: 0.8125rem;
  font-weight: 600;
}
dialog textarea {
  padding: 12px 14px;
  border: 1px solid #a39b8b;
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
  /* iOS zooms into a field whose text is smaller. */
  font-size: max(1rem, 16px);
  resize: none;
}
.dialog-heading,
.dialog-total {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.dialog-total {
  flex-wrap: wrap;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.dialog-total strong {
  font-size: 1.3125rem;
}
.form-error {
  color: var(--error);
  font-size: 0.875rem;
}
.form-error:empty {
  margin-top: -8px;
}

@media (min-width: 700px) {
  dialog {
    margin: auto;
    padding: 28px;
    border-radius: 28px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog[open],
  .update-offer {
    animation: slide-in 0.24s ease-out;
  }
}
@keyframes slide-in {
  from {
    translate: 0 24px;
  }
}
