{% extends "list.html" %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}Enter them once. New programs, classes, copies and rentals skip them.{% endblock %}
{% block empty_text %}Add this year's holidays before you build a season.{% endblock %}

{% block table %}
{% call(holiday) ui.table(["Holiday", "When", "Branch"], records) %}
  <td>{{ ui.record_link("holidays", holiday) }}</td>
  <td>{{ parts.holiday_dates(holiday) }}</td>
  <td>{{ holiday.branch }}</td>
{% endcall %}
{% endblock %}
