.room-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding-bottom: 10px;
  border-bottom: 1px solid var(--border);
}
.room-heading p {
  flex: none;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

.item + .item {
  border-top: 1px solid var(--border);
}
.item-row {
  --thumbnail-size: clamp(72px, 26vw, 104px);
  display: grid;
  grid-template:
    "thumbnail text caret" auto
    "thumbnail price price" 1fr / var(--thumbnail-size) minmax(0, 1fr) auto;
  align-items: start;
  gap: 8px 0;
  padding: 14px 0;
}
.thumbnail {
  display: grid;
  grid-area: thumbnail;
  place-items: center;
  width: var(--thumbnail-size);
  height: var(--thumbnail-size);
  border-radius: 12px;
  background: var(--fill);
  color: var(--secondary-text);
  object-fit: cover;
  object-position: top;
}
.thumbnail .icon {
  width: 28px;
  height: 28px;
}
.item-text {
  display: grid;
  grid-area: text;
  gap: 3px;
  padding-left: 14px;
  line-height: 1.3;
}
.item-summary {
  color: var(--secondary-text);
  font-size: 0.75rem;
}
.item-note {
  color: var(--body-text);
  font-size: 0.8125rem;
}
.item-price {
  display: flex;
  flex-wrap: wrap;
  grid-area: price;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 8px;
  padding-left: 14px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.item-price .discount {
  display: block;
}
.item-price strong {
  margin-left: auto;
  color: var(--text);
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}
.caret {
  grid-area: caret;
  width: 16px;
  height: 16px;
  margin: 2px 0 0 8px;
  color: var(--secondary-text);
  transition: rotate 0.2s;
}
[open] .caret {
  rotate: 180deg;
}
.item-details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 2px 0 20px;
}

@media (min-width: 700px), print {
  .item-row {
    --thumbnail-size: 120px;
    grid-template: "thumbnail text price caret" / var(--thumbnail-size) minmax(0, 1fr) auto 32px;
    align-items: center;
    padding: 16px 0;
  }
  .item-text {
    gap: 4px;
    padding-left: 20px;
    font-size: 1.0625rem;
  }
  .item-summary {
    font-size: 0.8125rem;
  }
  .item-price {
    flex-direction: column-reverse;
    align-items: end;
    gap: 2px;
    padding-left: 24px;
    text-align: right;
  }
  .item-price strong {
    font-size: 1.0625rem;
  }
  .caret {
    margin: 0 0 0 16px;
  }
}

@media screen and (min-width: 700px) {
  .room-heading h2,
  .terms h2 {
    font-size: 2.125rem;
  }
  .room-heading p {
    font-size: 0.9375rem;
  }
  .item-details:has(.gallery) {
    grid-template-columns: minmax(0, 5fr) minmax(0, 4fr);
    align-items: start;
    gap: 24px;
  }
}
