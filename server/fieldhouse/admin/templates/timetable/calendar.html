{% extends "layout.html" %}
{% import "timetable/parts.html" as parts %}

{% macro build_calendar_url() %}?{{ request.url.include_query_params(**kwargs).query }}{% endmacro %}

{% block head %}
<link rel="stylesheet" href="/static/admin/calendar.css">
<script type="module" src="/static/admin/calendar.js"></script>
{% endblock %}

{% block subtitle %}{{ branch }}{% endblock %}

{% block actions %}
{% set can_manage = context.has_permission(Permission.MANAGE_CATALOG) %}
{% if can_manage %}{{ ui.button_link("Close the branch", build_view_url("closures", "new", branch=branch.id, date=selected_date)) }}{% endif %}
<details class="add-menu">
  <summary class="button primary">Add</summary>
  <nav aria-label="Add">
    {% for slug, label in [("programs", "Program"), ("classes", "Class"), ("events", "Event"), ("holidays", "Holiday")] if can_manage %}
    <a href="{{ build_view_url(slug, 'new', branch=branch.id) }}">{{ label }}</a>
    {% endfor %}
    <a href="{{ build_view_url('rentals', 'new') }}">Rental</a>
  </nav>
</details>
{% endblock %}

{% block content %}
<div class="toolbar">
  <nav class="chips" aria-label="Date">
    <a href="{{ build_calendar_url(date=selected_date - step) }}" aria-label="Previous {{ period }}">{{ ui.icon("chevron-left") }}</a>
    <a href="{{ build_calendar_url(date=today) }}">{{ "This week" if period == "week" else "Today" }}</a>
    <a class="next-period" href="{{ build_calendar_url(date=selected_date + step) }}" aria-label="Next {{ period }}">{{ ui.icon("chevron-left") }}</a>
  </nav>
  <nav class="chips" aria-label="Period">
    {% for option in ["day", "week"] %}
    <a href="{{ build_calendar_url(period=option) }}" {% if option == period %}aria-current="true"{% endif %}>{{ option | label }}</a>
    {% endfor %}
  </nav>
  <form class="date-filter">
    <input type="hidden" name="branch" value="{{ branch.id }}">
    <input type="hidden" name="period" value="{{ period }}">
    <input type="date" name="date" value="{{ selected_date }}" aria-label="Go to date">
    <button class="button secondary">Go</button>
  </form>
  {{ parts.branch_chips(context) }}
</div>
{% for closure in closures %}
  {% set closure_url = build_record_url("closures", closure.id) %}
  {{ ui.notice(
    (closure.space or branch) ~ " is closed from " ~ closure.starts_at | local_datetime(branch.timezone) ~ " to " ~ closure.ends_at | local_datetime(branch.timezone) ~ ". " ~ closure.reason,
    "warning",
    ("Details", closure_url) if context.has_permission(Permission.MANAGE_CATALOG) else none,
  ) }}
{% endfor %}
{% if columns_by_space %}
  {% block grid %}{% endblock %}
{% else %}
  {{ ui.empty_state("Add your spaces and classes under Catalog, and they appear here.") }}
{% endif %}
{% endblock %}
