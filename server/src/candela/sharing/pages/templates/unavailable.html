{% extends "base.html" %}
{% from "macros.html" import brand, company_details, contact_card, icon %}

{% block theme %}dark{% endblock %}

{% block content %}
<div class="unavailable">
  <header>{{ brand(company) }}</header>
  <main>
    <span class="unavailable-icon">{{ icon("lightbulb") }}</span>
    <h1>This link isn’t available</h1>
    <p>It may have been turned off, or copied only in part. Please ask {{ contact.name }} for a new one.</p>
    {% if contact.whatsapp_number or contact.email %}
    {{ contact_card(contact, "Hello, the link you sent me does not open. Could you send a new one?") }}
    {% endif %}
  </main>
  <footer>{{ company_details(company) }}</footer>
</div>
{% endblock %}
