{% extends "list.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}Every class, program meeting, event and rental, in order. Open one to change it.{% endblock %}
{% block search_hint %}Title or instructor{% endblock %}
{% block empty_text %}The dates of your classes, programs and events appear here.{% endblock %}

{% block table %}
{% call(row) ui.table(["When", "Session", "Room", "Instructor", "Signed up"], rows) %}
  {% set occurrence = row.occurrence %}
  {% set offering = occurrence.offering %}
  <td class="nowrap">{{ parts.occurrence_day(occurrence) }}<small>{{ parts.time_range(occurrence) }}</small></td>
  <td>
    {{ ui.record_link("sessions", occurrence) }}
    {{ parts.occurrence_tag(occurrence) }}
    <small>{{ offering.kind | label }} · {{ offering.branch }}</small>
  </td>
  <td>{{ occurrence.room or "—" }}</td>
  <td>{{ parts.staffing(row) }}</td>
  <td>{{ "—" if occurrence.cancelled_at or offering.kind == "rental" else parts.spots(row.occupancy, offering) }}</td>
{% endcall %}
{% endblock %}
