{% from "macros.html" import icon %}
{% macro notice(tone, icon_name, heading) -%}
<div class="notice {{ tone }}">{{ icon(icon_name) }}<div><p><strong>{{ heading }}</strong></p>{{ caller() }}</div></div>
{%- endmacro %}

{% if page.status == "won" %}
{% call notice("success", "check-circle", "Your order is confirmed") %}<p>Thank you for choosing us.</p>{% endcall %}
{% elif page.status == "lost" %}
{% call notice("", "clock", "This quotation is closed") %}<p>{{ contact.name }} will be glad to send you a fresh one.</p>{% endcall %}
{% elif page.status == "expired" %}
{% call notice("", "clock", "This quotation was valid until " ~ page.valid_until) %}<p>Prices may have changed. {{ contact.name }} can renew it for you.</p>{% endcall %}
{% endif %}

{% set response = page.response %}
{% if response and not response.is_current %}
{% call notice("", "arrow-clockwise", "Updated since your reply") %}
  {% if response.is_accepted %}
  <p>You accepted an earlier version on {{ response.sent_on }}, at {{ response.grand_total | rupees }}.</p>
  {% else %}
  <p>You asked for changes to an earlier version on {{ response.sent_on }}.</p>
  {% endif %}
{% endcall %}
{% elif response %}
{% set heading = ("You accepted this quotation on " if response.is_accepted else "You asked for changes on ") ~ response.sent_on %}
{% call notice("success" if response.is_accepted else "", "check-circle" if response.is_accepted else "chat-text", heading) %}
  {% if response.note %}<p class="multiline">“{{ response.note }}”</p>{% endif %}
  {% if page.status != "won" %}<p>{{ contact.name }} has been told and will be in touch.</p>{% endif %}
{% endcall %}
{% endif %}
