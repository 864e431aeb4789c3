{% extends "form.html" %}
{% import "timetable/parts.html" as parts %}

{% block summary %}{{ parts.branch_chips(context, page.branch | default(none)) }}{% endblock %}
