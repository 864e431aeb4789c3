{% extends "form.html" %}
{% import "fields.html" as fields %}
{% import "timetable/parts.html" as parts %}

{% block subtitle %}{{ parts.occurrence_day(page.record) }} · {{ parts.time_range(page.record) }} · {{ page.record.offering.branch }}{% endblock %}

{% block form_fields %}
{% for name in ["day", "start_time", "end_time", "end_date", "space_id", "first_section", "last_section", "user_id", "instructor", "replaced_user_ids", "capacity", "staff_user_ids", "reason", "scope"] if name in form %}
  {{ fields.render(form[name]) }}
{% endfor %}
{% endblock %}
