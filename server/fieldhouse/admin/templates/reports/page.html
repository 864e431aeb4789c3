{# `report` is undefined while a filter is invalid. #}
{% extends "layout.html" %}

{% block title %}{{ view.title }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/admin/reports.css">{% endblock %}
{% block subtitle %}
{% if report is defined %}{{ period_label }} · {{ branches[0].name if branches | length == 1 else "All branches" if context.account.has_all_branches else "All my branches" }}{% endif %}
{% endblock %}

{% block actions %}
{% if report is defined and rows %}
  {% if context.has_permission(Permission.EXPORT_DATA) %}
    {{ ui.button_link("Export for Excel", build_view_url(view.slug, "export", format="xlsx", **parameters)) }}
    {{ ui.button_link("Export CSV", build_view_url(view.slug, "export", format="csv", **parameters)) }}
  {% endif %}
  {% if report.action %}{{ ui.button_link(*report.action, variant="primary") }}{% endif %}
{% endif %}
{% endblock %}

{% block content %}
{% include "reports/filters.html" %}
{% if report is not defined %}
  {{ ui.notice("Check the marked filters to see this report.", "danger") }}
{% elif not rows %}
  {{ ui.empty_state(view.empty_text ~ " Try other filters.", "Nothing to report") }}
{% else %}
  <dl class="report-metrics">
    {% for label, value in report.metrics.items() %}
    <div><dt>{{ label }}</dt><dd title="{{ format_value(value, context.currency) }}">{{ format_headline(value, context.currency) }}</dd></div>
    {% endfor %}
  </dl>
  <figure class="report-chart">
    <figcaption>
      <h2>{{ report.chart.title }}</h2>
      {% for series in report.chart.series %}
      <span><span class="swatch color-{{ series.color }}"></span>{{ series.name }}</span>
      {% endfor %}
    </figcaption>
    {% for layout, svg in svg_by_layout.items() %}
    <div class="{{ layout }}" role="img" aria-label="Bar chart: {{ report.chart.title }}. The table below has the totals.">{{ svg | safe }}</div>
    {% endfor %}
  </figure>
  {% include "reports/table.html" %}
  <p class="hint">{{ view.footnote }}</p>
{% endif %}
{% endblock %}
