{% extends "details.html" %}
{% import "timetable/parts.html" as parts %}
{% set timezone = record.branch.timezone %}

{% block subtitle %}{{ record.space or "The whole branch" }} · {{ record.branch }} · {{ record.starts_at | local_datetime(timezone) }} – {{ parts.end_time(record, timezone) }}{% endblock %}

{% block content %}
{% if kept_rows %}
  {% call ui.section("Still scheduled") %}
    {{ ui.notice("These sessions are still scheduled during the closure. Move or cancel any that can't go ahead.", "warning") }}
    {{ parts.booking_table(kept_rows) }}
  {% endcall %}
{% endif %}
{% call ui.section("Cancelled or ended early") %}{{ parts.booking_table(affected_rows) }}{% endcall %}
{% endblock %}
