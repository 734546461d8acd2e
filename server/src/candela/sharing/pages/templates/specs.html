<dl class="specs">
  {%- for label, value in specs %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endfor -%}
</dl>
