{% extends "layout.html" %}

{% block title %}Childcare statements{% endblock %}
{% block subtitle %}Payments for childcare programs, net of refunds.{% endblock %}
{% block back_link %}{{ ui.back_link(household | string, build_record_url("households", household.id)) }}{% endblock %}

{% block content %}
{% if not center %}
  {{ ui.notice("These statements show no tax ID yet. An admin of all branches can add it under Setup, Legal details.", "warning") }}
{% endif %}
{% if statements %}
{% call(statement) ui.table(["Year", "Children", "Total paid", "Statement"], statements) %}
  <td>{{ statement.year }}</td>
  <td>{{ statement.child_names | join(", ") }}</td>
  <td>{{ statement.total_cents | money }}</td>
  <td>{{ ui.button_link("Print " ~ statement.year, build_record_url("statements", household.id, "pdf") ~ "?year=" ~ statement.year) }}</td>
{% endcall %}
{% else %}
  {{ ui.empty_state("This household has made no childcare payments.", "No statements") }}
{% endif %}
{% endblock %}
