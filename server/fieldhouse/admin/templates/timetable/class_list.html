{% extends "list.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}Weekly group exercise. Members book one date at a time.{% endblock %}
{% block search_hint %}Class or instructor{% endblock %}
{% block empty_text %}Add a weekly class to fill the schedule in the app.{% endblock %}

{% block table %}
{% call(series) ui.table(["Class", "Meets", "Room", "Instructor", "Scheduled through", "Capacity"], records, numeric=["Capacity"]) %}
  <td>{{ ui.record_link("classes", series) }}<small>{{ series.branch }} · {{ parts.ages(series) }}</small></td>
  <td class="nowrap">{{ series.weekdays | weekdays }}<small>{{ series.start_time | time }} – {{ series.end_time | time }}</small></td>
  <td>{{ series.space or "—" }}</td>
  <td>{{ series.instructor or "—" }}</td>
  <td class="nowrap">{{ series.last_date | date }} {{ parts.series_tag(series) }}</td>
  <td class="numeric">{{ series.capacity }}</td>
{% endcall %}
{% endblock %}
