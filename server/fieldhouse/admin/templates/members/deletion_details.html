{% extends "details.html" %}
{% import "members/macros.html" as member %}

{% block title %}{{ record.user.person }}{% endblock %}
{% block subtitle %}
{{ ui.status_tag("completed" if record.completed_at else "pending") }}
Deletion requested {{ record.requested_at | local_date(record.branch.timezone) }} ·
Household: {{ ui.household_link(context, record.user.person.household) }}
{% endblock %}

{% block content %}
{% if record.completed_at %}
  {{ ui.detail_list([("Completed", record.completed_at | local_datetime(record.branch.timezone))]) }}
{% else %}
  {{ member.deletion_summary(persons, blockers) }}
{% endif %}
{% endblock %}
