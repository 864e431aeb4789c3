{% extends "details.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}{{ parts.holiday_dates(record) }} · {{ record.branch }} · {{ "Closed" if record.is_closed else "Open as usual" }}{% endblock %}

{% block content %}
{% set closure_url = build_view_url("closures", "new", branch=record.branch_id, date=record.first_date, last_date=record.last_date) %}
{% call ui.section("Already scheduled", [("Close the branch", closure_url)]) %}
  {% if rows %}{{ ui.notice("A holiday cancels nothing. To cancel these and tell everyone, close the branch.", "warning") }}{% endif %}
  {{ parts.booking_table(rows) }}
{% endcall %}
{% endblock %}
