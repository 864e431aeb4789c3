{% extends "layout.html" %}
{% set records = pagination.rows %}

{% block title %}{{ model_view.name_plural }}{% endblock %}

{% block actions %}
  {% for page in model_view.list_available_pages(context) %}
    {{ ui.button_link(page.label, build_view_url(model_view.slug, page.slug), "primary" if loop.first else "secondary") }}
  {% endfor %}
{% endblock %}

{% block content %}
{% if model_view.search_columns or model_view.get_filters() %}
<div class="toolbar">
  {% if model_view.search_columns %}
  <form class="search" role="search">
    {% for name, value in request.query_params.items() if name not in ("search", "page") %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <input type="search" name="search" value="{{ request.query_params.get('search', '') }}" aria-label="Search {{ model_view.name_plural | lower }}" placeholder="{% block search_hint %}Search{% endblock %}">
    <button aria-label="Search">{{ ui.icon("search") }}</button>
  </form>
  {% endif %}
  {% for filter in model_view.get_filters() %}{% include filter.template %}{% endfor %}
</div>
{% endif %}

{% if records %}
  {% block table %}{% endblock %}
  {% set offset = (pagination.page - 1) * pagination.page_size %}
  <nav class="pagination" aria-label="Pages">
    <p>{{ offset + 1 }}–{{ offset + records | length }} of {{ pagination.count }}{{ " or more" if pagination.count == model_view.get_count_limit(request) else "" }}</p>
    {% if pagination.has_previous %}
      {{ ui.button_link("Previous", "?" ~ request.url.include_query_params(page=pagination.page - 1).query) }}
    {% endif %}
    {% if pagination.has_next %}
      {{ ui.button_link("Next", "?" ~ request.url.include_query_params(page=pagination.page + 1).query) }}
    {% endif %}
  </nav>
{% elif request.query_params.get("search") %}
  {% call ui.empty_state("Check the spelling, or try other filters.", "No matches") %}
    <a href="{{ model_view.url }}">Clear search and filters</a>
  {% endcall %}
{% elif request.query_params.values() | select | list %}
  {% call ui.empty_state("Nothing fits these filters.", "No matches") %}
    <a href="{{ model_view.url }}">Clear filters</a>
  {% endcall %}
{% else %}
  {% set empty_text %}{% block empty_text %}{% endblock %}{% endset %}
  {{ ui.empty_state(empty_text) }}
{% endif %}
{% endblock %}
