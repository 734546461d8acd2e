{% extends "base.html" %}
{% from "macros.html" import brand, company_details, contact_card, icon %}

{% block theme %}dark{% endblock %}
{% block body_attributes %} data-item-id-field="productId"{% endblock %}

{% block content %}
<div class="lookbook">
  <header>
    {{ brand(company) }}
    <h1 class="lookbook-title">{{ page.count_text }}, <br>chosen for you</h1>
  </header>
  <main>
    {% for product in page.products %}
    <article class="product" data-tracked-id="{{ product.id }}">
      {% if product.image_urls %}
      <picture>
        <source media="(min-width: 700px)" srcset="{{ product.image_urls[0] }}">
        <img class="product-image" src="{{ product.image_urls[0] | medium }}" alt="{{ product.name }}" data-printed {{ 'fetchpriority="high"' | safe if loop.first else 'loading="lazy"' | safe }}>
      </picture>
      {% else %}
      <div class="product-image">{{ icon("lightbulb") }}</div>
      {% endif %}
      <div class="product-text">
        <p class="product-index" aria-hidden="true">{{ "%02d" % loop.index }}</p>
        <h2>{{ product.name }}</h2>
        <p class="product-summary">{{ product.summary }}</p>
        <details>
          <summary>Details{{ icon("caret-down") }}</summary>
          {% if product.image_urls | length > 1 %}
          <div class="gallery" role="group" aria-label="More pictures of {{ product.name }}" tabindex="0">
            {% for url in product.image_urls[1:] %}<img src="{{ url }}" alt="{{ product.name }}" loading="lazy">{% endfor %}
          </div>
          {% endif %}
          {{ product.specs | spec_list }}
          {% if contact.whatsapp_number %}
          <a class="button" href="{{ contact.get_whatsapp_url(product.whatsapp_message) }}">{{ icon("whatsapp") }}Ask about this light</a>
          {% endif %}
        </details>
      </div>
    </article>
    {% endfor %}
    <div class="closing">
      <h2>Seen something you like?</h2>
      {{ contact_card(contact, page.whatsapp_message) }}
      <button class="button needs-script" type="button" data-print>{{ icon("download") }}Save as PDF</button>
    </div>
  </main>
  <footer>{{ company_details(company) }}</footer>
</div>
{% endblock %}
