{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#{{ name }}"/></svg>
{%- endmacro %}

{% macro brand(company) -%}
<p class="brand">
  {%- if company.logo_url %}<img src="{{ company.logo_url | thumbnail }}" alt="" width="32" height="32">{% else %}{{ icon("sun-horizon") }}{% endif -%}
  <span>{{ company.name }}</span>
</p>
{%- endmacro %}

{% macro contact_card(contact, message) -%}
<section class="contact" aria-label="Contact">
  <span class="avatar" aria-hidden="true">{{ contact.initials }}</span>
  <p><strong>{{ contact.name }}</strong><span>{{ contact.role }}</span>{% if contact.phone %}<span class="print-only">{{ contact.phone }}</span>{% endif %}</p>
  {% if contact.whatsapp_number %}
  <a class="button round" href="{{ contact.get_whatsapp_url(message) }}" aria-label="WhatsApp {{ contact.name }}">{{ icon("whatsapp") }}</a>
  <a class="button round" href="tel:+{{ contact.whatsapp_number }}" aria-label="Call {{ contact.name }}">{{ icon("phone") }}</a>
  {% elif contact.email %}
  <a class="button round" href="mailto:{{ contact.email }}" aria-label="Email {{ contact.name }}">{{ icon("envelope") }}</a>
  {% endif %}
</section>
{%- endmacro %}

{% macro company_details(company) -%}
<address class="company">
  <strong>{{ company.name }}</strong>
  {% if company.address %}<span class="multiline">{{ company.address }}</span>{% endif %}
  <span>{{ [company.phone, company.email] | select | join(" · ") }}</span>
  {% if company.gstin %}<span>GSTIN {{ company.gstin }}</span>{% endif %}
</address>
{%- endmacro %}
