{% from "macros.html" import icon %}
{% macro response_dialog(id, kind, heading, note_label, submit_label) -%}
<dialog id="{{ id }}" aria-labelledby="{{ id }}-heading" closedby="any">
  <form method="post" action="{{ link_path }}/response">
    <div class="dialog-heading">
      <h2 id="{{ id }}-heading">{{ heading }}</h2>
      <button class="button round" type="button" command="close" commandfor="{{ id }}" aria-label="Close">{{ icon("x") }}</button>
    </div>
    {{ caller() }}
    <input type="hidden" name="kind" value="{{ kind }}">
    <input type="hidden" name="version" value="{{ page.version }}">
    <label for="{{ id }}-note">{{ note_label }}</label>
    <textarea id="{{ id }}-note" name="note" rows="3" maxlength="1000"{% if kind == "changesRequested" %} required{% endif %}></textarea>
    <p class="form-error" role="alert"></p>
    {% if is_preview %}<p class="hint">This is a preview. Only your client can send this.</p>{% endif %}
    <button class="button primary" type="submit"{% if is_preview %} disabled{% endif %}>{{ submit_label }}</button>
    <button class="button accent" type="button" data-reload hidden>Show latest</button>
  </form>
</dialog>
{%- endmacro %}

{% if page.status == "open" %}
{% call response_dialog("accept", "accepted", "Accept this quotation?", "Anything to add? (optional)", "Accept quotation") %}
<p class="dialog-total"><span class="hint">{{ page.number }}<br>Total with GST</span><strong>{{ page.totals.grand_total | rupees }}</strong></p>
<p class="hint">{{ contact.name }} will be in touch to confirm your order. You pay nothing here.</p>
{% endcall %}
{% endif %}

{% call response_dialog("changes", "changesRequested", "Ask for changes", "What would you like changed?", "Send request") %}
<p class="hint">Your note goes to {{ contact.name }}. This link will show the new version.</p>
{% endcall %}
