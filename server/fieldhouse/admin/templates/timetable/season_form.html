{% extends "timetable/copy_form.html" %}

{% block back_link %}{% endblock %}
{% block subtitle %}Copies the programs and events that start in these dates, and the weekly classes. <a href="{{ build_view_url('holidays') }}">Holidays</a> are skipped.{% endblock %}
{% block summary %}{{ parts.branch_chips(context) }}{% endblock %}
