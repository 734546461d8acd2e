.lookbook {
  max-width: 1240px;
  margin: auto;
  padding: 24px var(--gutter) 40px;
}
.lookbook header {
  margin-bottom: 20px;
}
.lookbook-title {
  margin-top: 28px;
  font-size: 2.875rem;
  line-height: 1.02;
}
.lookbook footer {
  margin-top: 40px;
  text-align: center;
}

.product {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  margin-bottom: 20px;
}
.product-image {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 12 / 13;
  border-radius: 20px;
  background: var(--card);
  color: var(--secondary-text);
  object-fit: cover;
  object-position: top;
}
.product-image .icon {
  width: 56px;
  height: 56px;
}
.product h2 {
  font-size: 1.625rem;
}
.product h1 {
  margin-top: 6px;
  font-size: 2.25rem;
}
.product-index {
  display: none;
}
.product-summary {
  margin-top: 6px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.product summary {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  color: var(--accent-text);
  font-size: 0.875rem;
  font-weight: 600;
}
.product summary .icon {
  width: 14px;
  height: 14px;
}
.product [open] summary .icon {
  rotate: 180deg;
}
.product details .gallery {
  margin-bottom: 16px;
}
.product .specs {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.product-text .button:not(.round) {
  width: 100%;
  margin: 20px 0 12px;
}
.single .specs {
  margin: 20px 0 16px;
}

.closing {
  display: grid;
  gap: 12px;
  max-width: 480px;
  margin: 40px auto 0;
  text-align: center;
}
.closing h2 {
  margin-bottom: 8px;
  font-size: 2.125rem;
}

@media screen and (min-width: 700px) {
  .lookbook {
    --gutter: 48px;
    padding-top: 40px;
  }
  .lookbook header {
    margin-bottom: 48px;
  }
  .lookbook-title {
    margin-top: 56px;
    font-size: clamp(3.5rem, 7vw, 5.5rem);
  }
  .product {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    align-items: center;
    gap: clamp(32px, 6vw, 80px);
    margin-bottom: 72px;
  }
  .product:nth-child(even) .product-text {
    order: -1;
  }
  .single .product {
    align-items: start;
    margin-bottom: 0;
  }
  .single .product-text:nth-child(n) {
    order: 0;
  }
  .product-image {
    aspect-ratio: 1;
    border-radius: 28px;
  }
  .product-index {
    display: block;
    margin-bottom: 16px;
    color: var(--accent-text);
    font-size: 0.8125rem;
    letter-spacing: 0.12em;
  }
  .product h1,
  .product h2 {
    margin-top: 0;
    font-size: clamp(2rem, 3.6vw, 3rem);
  }
  .product-summary {
    margin: 12px 0 8px;
    font-size: 0.9375rem;
  }
}

@media screen and (min-width: 1024px) {
  .product .specs {
    grid-template-columns: repeat(3, 1fr);
  }
}
