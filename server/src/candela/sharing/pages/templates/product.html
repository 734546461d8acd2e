{% extends "base.html" %}
{% from "macros.html" import brand, company_details, contact_card, icon %}

{% block theme %}dark{% endblock %}
{% block body_attributes %} data-item-id-field="productId"{% endblock %}

{% block content %}
{% set product = page.products[0] %}
<div class="lookbook single">
  <header>{{ brand(company) }}</header>
  <main class="product" data-tracked-id="{{ product.id }}">
    {% if product.image_urls %}
    <div class="gallery" role="group" aria-label="Pictures of {{ product.name }}"{% if product.image_urls | length > 1 %} tabindex="0"{% endif %}>
      {% for url in product.image_urls %}
      <img src="{{ url }}" alt="{{ product.name }}" {{ 'fetchpriority="high"' | safe if loop.first else 'loading="lazy"' | safe }}>
      {% endfor %}
    </div>
    {% else %}
    <div class="product-image">{{ icon("lightbulb") }}</div>
    {% endif %}
    <div class="product-text">
      <h1>{{ product.name }}</h1>
      <p class="product-summary">{{ product.summary }}</p>
      {{ product.specs | spec_list }}
      {% if contact.whatsapp_number %}
      <a class="button accent" href="{{ contact.get_whatsapp_url(product.whatsapp_message) }}">{{ icon("whatsapp") }}Ask about this light</a>
      {% endif %}
      {{ contact_card(contact, product.whatsapp_message) }}
    </div>
  </main>
  <footer>{{ company_details(company) }}</footer>
</div>
{% endblock %}
