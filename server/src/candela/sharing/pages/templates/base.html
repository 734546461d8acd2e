<!doctype html>
<html lang="en-IN" class="{% block theme %}{% endblock %}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex, nofollow">
<meta name="format-detection" content="telephone=no">
<meta name="theme-color" content="#12100d">
<title>{{ title }}</title>
{% if card %}
<meta name="description" content="{{ card.description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ company.name }}">
<meta property="og:title" content="{{ card.title }}">
<meta property="og:description" content="{{ card.description }}">
<meta property="og:url" content="{{ card.page_url }}">
<meta property="og:image" content="{{ card.image_url }}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
<link rel="preload" href="{{ assets }}/fonts/instrument-serif.woff2" as="font" crossorigin>
<link rel="preload" href="{{ assets }}/fonts/inter-regular.woff2" as="font" crossorigin>
<link rel="preload" href="{{ assets }}/fonts/inter-semibold.woff2" as="font" crossorigin>
<link rel="stylesheet" href="{{ assets }}/styles.css">
{# Painting a half-parsed page would shift the action bar. #}
<link rel="expect" href="#page-end" blocking="render">
<link rel="icon" href="{{ assets }}/favicon.svg">
{% if link_path %}
<script type="module" src="{{ assets }}/scripts/main.js"></script>
{% endif %}
</head>
<body{% if link_path %} data-link-path="{{ link_path }}" data-is-tracked="{{ 'false' if is_preview else 'true' }}"{% endif %}{% block body_attributes %}{% endblock %}>
{% include "icons.html" %}
{% if is_preview %}
<aside class="preview-banner" aria-label="Preview"><svg class="icon" aria-hidden="true"><use href="#eye"/></svg>Preview. Visits from this browser are not counted.</aside>
{% endif %}
{% block content %}{% endblock %}
<div id="page-end" hidden></div>
</body>
</html>
