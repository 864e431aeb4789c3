{% extends "timetable/copy_form.html" %}

{% block form_fields %}
{% for name in ["title", "first_date", "new_start_time", "space_id", "first_section", "last_section"] if name in form %}
  {{ fields.render(form[name]) }}
{% endfor %}
{% endblock %}
