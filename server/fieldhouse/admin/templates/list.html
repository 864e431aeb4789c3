{% extends "layout.html" %}

{% block title %}{{ view.title }}{% endblock %}

{% block actions %}
  {% for page in view.list_available_pages(context) %}
    {{ ui.button_link(page.label, build_view_url(view.slug, page.slug), "primary" if loop.first else "secondary") }}
  {% endfor %}
{% endblock %}

{% block content %}
{% if view.search_columns or view.filters %}
<div class="toolbar">
  {% if view.search_columns %}
  <form class="search" role="search">
    {% for name, value in request.query_params.items() if name not in ("search", "page") %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <input type="search" name="search" value="{{ request.query_params.get('search', '') }}" aria-label="Search {{ view.title | lower }}" placeholder="{% block search_hint %}Search{% endblock %}">
    <button aria-label="Search">{{ ui.icon("magnify") }}</button>
  </form>
  {% endif %}
  {% for filter, options in options_by_filter.items() %}{% include filter.template %}{% endfor %}
</div>
{% endif %}

{% if records %}
  {% block table %}{% endblock %}
  <nav class="pagination" aria-label="Pages">
    <p>{{ list_page.offset + 1 }}–{{ list_page.offset + records | length }} of {{ list_page.row_count }}{{ " or more" if list_page.is_count_limited else "" }}</p>
    {% if list_page.number > 1 %}
      {{ ui.button_link("Previous", "?" ~ request.url.include_query_params(page=list_page.number - 1).query) }}
    {% endif %}
    {% if list_page.has_next %}
      {{ ui.button_link("Next", "?" ~ request.url.include_query_params(page=list_page.number + 1).query) }}
    {% endif %}
  </nav>
{% elif request.query_params.get("search") %}
  {% call ui.empty_state("Check the spelling, or try other filters.", "No matches") %}
    <a href="{{ view.url }}">Clear search and filters</a>
  {% endcall %}
{% elif request.query_params.values() | select | list %}
  {% call ui.empty_state("Nothing fits these filters.", "No matches") %}
    <a href="{{ view.url }}">Clear filters</a>
  {% endcall %}
{% else %}
  {% set empty_text %}{% block empty_text %}{% endblock %}{% endset %}
  {{ ui.empty_state(empty_text) }}
{% endif %}
{% endblock %}
