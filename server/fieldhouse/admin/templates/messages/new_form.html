{% extends "messages/form.html" %}
{% from "timetable/parts.html" import branch_chips %}

{% block summary %}{{ branch_chips(context, page.branch) }}{% endblock %}
