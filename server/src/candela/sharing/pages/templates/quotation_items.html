{% for room in page.rooms %}
<section class="room">
  {% if room.name %}
  <div class="room-heading"><h2>{{ room.name }}</h2><p>{{ room.subtotal | rupees }}</p></div>
  {% endif %}
  {% for item in room.items %}
  {% set is_expandable = item.specs %}
  <div class="item" data-tracked-id="{{ item.id }}">
    {% if is_expandable %}<details><summary class="item-row">{% else %}<div class="item-row">{% endif %}
      {% if item.image_urls %}
      <img class="thumbnail" src="{{ item.image_urls[0] | thumbnail }}" alt="" loading="lazy" data-printed>
      {% else %}
      <span class="thumbnail"><svg class="icon" aria-hidden="true"><use href="#lightbulb"/></svg></span>
      {% endif %}
      <span class="item-text">
        <strong>{{ item.name }}</strong>
        {% if item.summary %}<span class="item-summary">{{ item.summary }}</span>{% endif %}
        {% if item.note %}<span class="item-note multiline">{{ item.note }}</span>{% endif %}
      </span>
      <span class="item-price">
        <span>{{ item.qty }} × {{ item.unit_price | short_rupees }}{% if item.discount_pct %} <span class="discount">{{ item.discount_pct | percentage }} off</span>{% endif %}</span>
        <strong>{{ item.line_total | rupees }}</strong>
      </span>
      {% if is_expandable %}<svg class="icon caret" aria-hidden="true"><use href="#caret-down"/></svg>{% endif %}
    {% if is_expandable %}
    </summary>
    <div class="item-details">
      {% if item.image_urls %}
      <div class="gallery" role="group" aria-label="Pictures of {{ item.name }}"{% if item.image_urls | length > 1 %} tabindex="0"{% endif %}>
        {% for url in item.image_urls %}<img src="{{ url }}" alt="{{ item.name }}" loading="lazy">{% endfor %}
      </div>
      {% endif %}
      {{ item.specs | spec_list }}
    </div>
    </details>
    {% else %}
    </div>
    {% endif %}
  </div>
  {% endfor %}
</section>
{% endfor %}
