{% extends "base.html" %}
{% from "macros.html" import brand, company_details, contact_card, icon %}

{% block body_attributes %} data-item-id-field="itemId" data-fingerprint="{{ page.fingerprint }}"{% endblock %}

{% block content %}
<div class="quotation">
  <header class="hero{% if not page.hero_image_url %} plain{% endif %}">
    {% if page.hero_image_url %}
    <picture>
      <source media="(min-width: 700px)" srcset="{{ page.hero_image_url }}">
      <img class="hero-image" src="{{ page.hero_image_url | medium }}" alt="" fetchpriority="high">
    </picture>
    {% else %}
    <svg class="hero-lamp screen-only" viewBox="0 0 200 200" aria-hidden="true">
      <radialGradient id="glow"><stop stop-color="#ffb224" stop-opacity=".6"/><stop offset=".4" stop-color="#e0701a" stop-opacity=".2"/><stop offset="1" stop-color="#e0701a" stop-opacity="0"/></radialGradient>
      <circle cx="100" cy="112" r="130" fill="url(#glow)"/>
      <circle cx="100" cy="100" r="10" fill="#fff6e0"/>
      <path d="M100 -200V66M94 72v-6h12v6M62 100a38 28 0 0 1 76 0z" fill="#1b1813" stroke="#d99b22" stroke-width=".8" stroke-linejoin="round"/>
    </svg>
    {% endif %}
    {{ brand(company) }}
    <div class="print-only letterhead">{{ company_details(company) }}</div>
    <div class="hero-text">
      {% if page.is_expired and page.status != "won" %}<p class="label">Expired</p>{% endif %}
      <h1{% if page.customer_name | length > 40 %} class="long"{% endif %}><small>Lighting quotation for</small> {{ page.customer_name }}</h1>
      {% if page.customer_details %}<p class="print-only multiline">{{ page.customer_details }}</p>{% endif %}
      <p class="hero-details"><span>{{ page.number }}</span> · <span>Valid until {{ page.valid_until }}</span></p>
    </div>
  </header>

  <main>
    {% include "quotation_notices.html" %}
    {% include "quotation_items.html" %}

    <dl class="totals">
      <div><dt>Subtotal</dt><dd>{{ page.totals.subtotal | rupees }}</dd></div>
      {% if page.discount_pct %}
      <div class="discount"><dt>Discount {{ page.discount_pct | percentage }}</dt><dd>{{ "−" if page.totals.discount_total }}{{ page.totals.discount_total | rupees }}</dd></div>
      {% endif %}
      {% for row in page.totals.gst_rows %}
      <div><dt>GST {{ row.rate }}%</dt><dd>{{ row.amount | rupees }}</dd></div>
      {% endfor %}
      <div class="grand-total"><dt>Total</dt><dd>{{ page.totals.grand_total | rupees }}</dd></div>
    </dl>

    {% if page.terms %}
    <section class="terms">
      <h2>Terms</h2>
      <p class="multiline">{{ page.terms }}</p>
    </section>
    {% endif %}

    {{ contact_card(contact, page.whatsapp_message) }}

    <div class="secondary-actions">
      <button class="button" type="button" command="show-modal" commandfor="changes">Ask for changes</button>
      <button class="button needs-script" type="button" data-print>{{ icon("download") }}Save as PDF</button>
    </div>
  </main>

  <footer>
    <p>Last updated {{ page.updated_on }}<span class="screen-only">. This link always shows the latest version.</span></p>
    <div class="screen-only">{{ company_details(company) }}</div>
  </footer>

  <section class="action-bar" aria-label="Total and actions">
    <p><span class="hint">Total with GST</span><strong>{{ page.totals.grand_total | rupees }}</strong></p>
    {% if contact.whatsapp_number %}
    <a class="button round" href="{{ contact.get_whatsapp_url(page.whatsapp_message) }}" aria-label="Ask on WhatsApp">{{ icon("whatsapp") }}</a>
    {% endif %}
    {% if page.status == "open" %}
    <button class="button primary" type="button" command="show-modal" commandfor="accept">Accept</button>
    {% elif page.status in ("accepted", "won") %}
    <span class="status-pill">{{ icon("check-circle") }}{{ "Accepted" if page.status == "accepted" else "Confirmed" }}</span>
    {% else %}
    <button class="button primary" type="button" command="show-modal" commandfor="changes">Ask to renew</button>
    {% endif %}
  </section>

  <div role="status">
    <p class="update-offer" id="update-offer" hidden>
      <span>This quotation has been updated</span>
      <button class="button accent" type="button" data-reload>{{ icon("arrow-clockwise") }}Show latest</button>
    </p>
  </div>
</div>
{% include "quotation_dialogs.html" %}
{% endblock %}
